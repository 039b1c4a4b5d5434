import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SymbolImage } from '../../../components/SymbolImage';
import { createStyleHook, radii, spacing, Text, tints } from '../../../design-system';
import { SECTION_NAMES, type ScheduleItem, type ScheduleSection } from '../../../domain/schedule';
import { useDeferredTail } from '../../../hooks/useDeferredTail';
import { PlannedItem } from './PlannedItem';

interface SectionPlanProps {
  section: ScheduleSection;
  items: readonly ScheduleItem[];
  isCurrent: boolean;
  onToggleDone: (itemId: string) => void;
}

export function SectionPlan(props: SectionPlanProps): ReactElement {
  const { section, items, isCurrent, onToggleDone } = props;
  const styles = useStyles();
  const renderedItems = useDeferredTail(items);
  const name = SECTION_NAMES[section];
  const doneCount = items.filter(({ done }) => done).length;
  return (
    <View
      testID={`section-${section}`}
      style={[styles.section, isCurrent && styles.currentSection]}
    >
      <View style={styles.header}>
        <SymbolImage name={section} size={32} />
        <Text
          role="heading"
          aria-label={isCurrent ? `${name}, now` : name}
          variant="subheading"
          color={isCurrent ? 'onTint' : 'textPrimary'}
        >
          {name}
        </Text>
        {isCurrent && (
          <View style={styles.nowBadge} aria-hidden>
            <Text variant="caption" color="controlOnTint">
              Now
            </Text>
          </View>
        )}
        <Text
          variant="secondary"
          color={isCurrent ? 'onTintSecondary' : 'textSecondary'}
          style={styles.progress}
        >
          {items.length > 0 ? `${doneCount} of ${items.length}` : 'Free time'}
        </Text>
      </View>
      {renderedItems.map((item) => (
        <PlannedItem key={item.id} item={item} onToggleDone={onToggleDone} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  section: {
    gap: 6,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  currentSection: { backgroundColor: tints.yellow },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
  nowBadge: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.onTint,
  },
  progress: { marginLeft: 'auto' },
}));
