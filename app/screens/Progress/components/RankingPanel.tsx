import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CardAppearance } from '../../../components/CardPicture';
import { CardThumbnail } from '../../../components/CardThumbnail';
import { Panel, spacing, Text } from '../../../design-system';

export interface RankingEntry {
  id: string;
  card: CardAppearance & { categoryId: string | null };
  count: number;
  barColor: string;
}

interface RankingPanelProps {
  title: string;
  /** Descending by count. The panel is omitted if it is empty. */
  entries: readonly RankingEntry[];
}

export function RankingPanel({ title, entries }: RankingPanelProps): ReactElement | null {
  const maxCount = entries[0]?.count;
  if (maxCount === undefined) return null;
  return (
    <Panel testID={title}>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {entries.map(({ id, card, count, barColor }) => (
        <View
          key={id}
          accessible
          role="group"
          aria-label={`${card.label}: ${count}`}
          style={styles.row}
        >
          <CardThumbnail card={card} size={40} />
          <View style={styles.details}>
            <View style={styles.row}>
              <Text variant="rowTitle" style={styles.label}>
                {card.label}
              </Text>
              <Text variant="label" color="textSecondary">
                {count}
              </Text>
            </View>
            <View
              style={[
                styles.bar,
                { width: `${(100 * count) / maxCount}%`, backgroundColor: barColor },
              ]}
            />
          </View>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  label: { flex: 1 },
  bar: { height: 6, minWidth: 6, borderRadius: 3 },
});
