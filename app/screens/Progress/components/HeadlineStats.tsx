import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SymbolImage } from '../../../components/SymbolImage';
import { radii, spacing, Text, tints } from '../../../design-system';
import type { ProgressSummary } from '../../../domain/progress';

const STATS = [
  { field: 'todayTapCount', label: 'Taps today', symbol: 'hello', tint: 'blue' },
  { field: 'currentStreak', label: 'Current streak', symbol: 'current-streak', tint: 'orange' },
  { field: 'longestStreak', label: 'Longest streak', symbol: 'longest-streak', tint: 'yellow' },
] as const;

export function HeadlineStats({ summary }: { summary: ProgressSummary }): ReactElement {
  return (
    <View style={styles.row}>
      {STATS.map(({ field, label, symbol, tint }) => (
        <View
          key={field}
          accessible
          role="group"
          aria-label={`${label}: ${summary[field]}`}
          style={[styles.tile, { backgroundColor: tints[tint] }]}
        >
          <SymbolImage name={symbol} size={28} />
          <Text variant="title" color="onTint" maxFontSizeMultiplier={1.5}>
            {summary[field]}
          </Text>
          <Text variant="caption" color="onTint" maxFontSizeMultiplier={1.5}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    gap: 2,
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
  },
});
