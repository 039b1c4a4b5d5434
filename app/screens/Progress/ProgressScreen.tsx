import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { UnreadableState } from '../../components/UnreadableState';
import {
  Button,
  LoadingState,
  Panel,
  ScreenScaffold,
  SegmentedControl,
  spacing,
  Text,
} from '../../design-system';
import { createReport } from '../../domain/report';
import type { ParentScreenProps } from '../../navigators/routes';
import { HeadlineStats } from './components/HeadlineStats';
import { RangeDetails } from './components/RangeDetails';
import { TapChart } from './components/TapChart';
import { useProgressSummary } from './useProgressSummary';

const RANGE_OPTIONS = [
  { label: '7 days', value: 7 },
  { label: '30 days', value: 30 },
];

export function ProgressScreen({ navigation }: ParentScreenProps<'Progress'>): ReactElement {
  const [dayCount, setDayCount] = useState(7);
  const progress = useProgressSummary(dayCount);

  if (progress.status !== 'ready') {
    return (
      <ScreenScaffold title="Progress" onBack={navigation.goBack}>
        {progress.status === 'loading' && <LoadingState label="Counting taps" />}
        {progress.status === 'unreadable' && <UnreadableState subject="the activity" />}
        {progress.status === 'empty' && (
          <EmptyState
            tint="green"
            title="No activity yet"
            message="Once your child taps a card, you'll see favorite words and daily streaks here."
          />
        )}
      </ScreenScaffold>
    );
  }

  const { summary } = progress;
  const hasActivity = summary.eventCount > 0;
  return (
    <ScreenScaffold
      title="Progress"
      onBack={navigation.goBack}
      footer={
        <Button
          label="Share report"
          icon="share"
          onPress={() => navigation.navigate('Report', createReport(summary))}
        />
      }
    >
      <HeadlineStats summary={summary} />
      <Panel>
        <View style={styles.chartHeader}>
          <Text role="heading" variant="subheading">
            Taps a day
          </Text>
          <SegmentedControl
            label="Range"
            options={RANGE_OPTIONS}
            value={dayCount}
            onChange={setDayCount}
          />
        </View>
        {hasActivity ? (
          <TapChart key={summary.startDate} days={summary.days} />
        ) : (
          <EmptyState
            isSmall
            tint="blue"
            title={`Nothing in the last ${summary.days.length} days`}
            message="Quiet stretches happen. Try tapping a few cards together today."
          />
        )}
      </Panel>
      {hasActivity && <RangeDetails summary={summary} />}
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  chartHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
