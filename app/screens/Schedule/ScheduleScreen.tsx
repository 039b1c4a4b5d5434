import { useCallback, type ReactElement } from 'react';

import { ChildHeader } from '../../components/ChildHeader';
import { ChildScreen } from '../../components/ChildScreen';
import { EmptyState } from '../../components/EmptyState';
import { UnreadableState } from '../../components/UnreadableState';
import { LoadingState } from '../../design-system';
import { toLocalDate } from '../../domain/localDate';
import { toggleItemDone } from '../../domain/schedule';
import { useClockValue } from '../../hooks/useClockValue';
import { useScheduleDay } from '../../hooks/useScheduleDay';
import { useStores } from '../../hooks/useStores';
import type { ChildScreenProps } from '../../navigators/routes';
import { DayPlan } from './components/DayPlan';

export function ScheduleScreen({ navigation }: ChildScreenProps<'Schedule'>): ReactElement {
  const { schedule, playHaptic } = useStores();
  const today = useClockValue(toLocalDate);
  const day = useScheduleDay(today);

  const toggleDone = useCallback(
    (itemId: string) => {
      playHaptic('tap');
      schedule.getState().updateItems(today, (items) => toggleItemDone(items, itemId));
    },
    [schedule, playHaptic, today],
  );

  function renderDay(): ReactElement {
    if (!day) return <LoadingState label="Loading today's plan" />;
    if (day.status === 'unreadable') return <UnreadableState subject="today's plan" />;
    if (day.items.length === 0) {
      return (
        <EmptyState
          tint="purple"
          title="Nothing planned today"
          message="Plan the day in parent settings"
        />
      );
    }
    return <DayPlan key={today} items={day.items} onToggleDone={toggleDone} />;
  }

  return (
    <ChildScreen>
      <ChildHeader title="Today" symbol="schedule" onBack={navigation.goBack} />
      {renderDay()}
    </ChildScreen>
  );
}
