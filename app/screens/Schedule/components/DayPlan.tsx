import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SymbolImage } from '../../../components/SymbolImage';
import { radii, spacing, Text, tints, useAnnouncement } from '../../../design-system';
import {
  getSectionAt,
  getSectionItems,
  SCHEDULE_SECTIONS,
  type ScheduleItem,
  type ScheduleSection,
} from '../../../domain/schedule';
import { useClockValue } from '../../../hooks/useClockValue';
import { SectionPlan } from './SectionPlan';

const FINISHED_MESSAGE = 'All done for today';

interface DayPlanProps {
  items: readonly ScheduleItem[];
  onToggleDone: (itemId: string) => void;
}

export function DayPlan({ items, onToggleDone }: DayPlanProps): ReactElement {
  const currentSection = useClockValue(getSectionAt);
  const scrollViewRef = useRef<ScrollView>(null);
  const [sectionOffsets, setSectionOffsets] = useState<Partial<Record<ScheduleSection, number>>>(
    {},
  );
  const currentOffset = sectionOffsets[currentSection];
  const isFinished = items.every(({ done }) => done);

  useAnnouncement(isFinished ? FINISHED_MESSAGE : undefined);
  useEffect(() => {
    if (currentOffset === undefined) return;
    scrollViewRef.current?.scrollTo({ y: currentOffset, animated: false });
  }, [currentOffset]);

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        // A list that fits must not scroll, because scrolling cancels a sliding press.
        alwaysBounceVertical={false}
        style={styles.scroller}
        contentContainerStyle={styles.sections}
      >
        {SCHEDULE_SECTIONS.map((section) => (
          <View
            key={section}
            onLayout={({ nativeEvent: { layout } }) =>
              setSectionOffsets((offsets) => ({ ...offsets, [section]: layout.y }))
            }
          >
            <SectionPlan
              section={section}
              items={getSectionItems(items, section)}
              isCurrent={section === currentSection}
              onToggleDone={onToggleDone}
            />
          </View>
        ))}
      </ScrollView>
      {/* Below the list, so that the last tick does not move the items. */}
      {isFinished && (
        <View style={styles.finished}>
          <SymbolImage name="finch" size={52} />
          <Text variant="heading" color="onTint" maxFontSizeMultiplier={1.2}>
            {FINISHED_MESSAGE}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1, borderRadius: radii.card },
  sections: { gap: 10 },
  finished: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: tints.green,
  },
});
