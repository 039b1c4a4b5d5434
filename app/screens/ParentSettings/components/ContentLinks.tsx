import { useEffect, useState, type ReactElement } from 'react';

import { IconTile, ListGroup, ListRow } from '../../../design-system';
import { excludeQuickWords } from '../../../domain/cardEditing';
import { toLocalDate, type LocalDate } from '../../../domain/localDate';
import { calculateStreaks } from '../../../domain/streaks';
import { formatCount } from '../../../domain/text';
import { useClockValue } from '../../../hooks/useClockValue';
import { useScheduleDay } from '../../../hooks/useScheduleDay';
import { useCardsStore, usePhrasesStore, useStores } from '../../../hooks/useStores';

/** Returns 0 while the dates load or if they are unreadable; the dashboard reports that error. */
function useCurrentStreak(today: LocalDate): number {
  const { usageLog } = useStores();
  const [streak, setStreak] = useState(0);
  useEffect(() => {
    usageLog.readActiveDates().then(
      (activeDates) => setStreak(calculateStreaks(activeDates, today).currentStreak),
      () => setStreak(0),
    );
  }, [usageLog, today]);
  return streak;
}

interface ContentLinksProps {
  onNavigate: (route: 'ManageCards' | 'ScheduleEditor' | 'Progress' | 'SavedPhrases') => void;
}

export function ContentLinks({ onNavigate }: ContentLinksProps): ReactElement {
  const today = useClockValue(toLocalDate);
  const day = useScheduleDay(today);
  const streak = useCurrentStreak(today);
  const cards = excludeQuickWords(useCardsStore((state) => state.cards));
  const phraseCount = usePhrasesStore(({ phrases }) => phrases.length);
  const hiddenCount = cards.filter(({ hidden }) => hidden).length;
  const itemCount = day?.status === 'ready' ? day.items.length : 0;

  return (
    <ListGroup>
      <ListRow
        title="Manage Cards"
        subtitle={`${cards.length} cards${hiddenCount > 0 ? `, ${hiddenCount} hidden` : ''}`}
        leading={<IconTile icon="images" tint="orange" />}
        onPress={() => onNavigate('ManageCards')}
      />
      <ListRow
        title="Schedule Editor"
        subtitle={itemCount > 0 ? `${formatCount(itemCount, 'item')} today` : 'Plan the day'}
        leading={<IconTile icon="calendar" tint="purple" />}
        onPress={() => onNavigate('ScheduleEditor')}
      />
      <ListRow
        title="Progress Dashboard"
        subtitle={streak > 0 ? `${streak}-day streak` : 'Taps, streaks and reports'}
        leading={<IconTile icon="stats-chart" tint="green" />}
        onPress={() => onNavigate('Progress')}
      />
      <ListRow
        title="Saved Phrases"
        subtitle={phraseCount > 0 ? formatCount(phraseCount, 'phrase') : 'Say more with one tap'}
        leading={<IconTile icon="bookmark" tint="blue" />}
        onPress={() => onNavigate('SavedPhrases')}
      />
    </ListGroup>
  );
}
