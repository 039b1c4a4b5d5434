import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PictureCard } from '../../../components/PictureCard';
import { SymbolImage } from '../../../components/SymbolImage';
import { Icon, spacing, Text, tints } from '../../../design-system';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { useStores } from '../../../hooks/useStores';

export const MAX_FIRST_LAUNCH_WIDTH = 520;

const SAMPLE_CARDS = [
  { label: 'Hello', symbol: 'hello', imageUri: null },
  { label: 'Water', symbol: 'water', imageUri: null },
  { label: 'Play', symbol: 'play', imageUri: null },
];

/** Three cards that speak without a usage event. */
export function SoundCheck({ onResult }: { onResult: (isAudible: boolean) => void }): ReactElement {
  const { speech, playHaptic } = useStores();
  const { isCompact } = useScreenLayout();
  const screenWidth = Math.min(useWindowDimensions().width, MAX_FIRST_LAUNCH_WIDTH);
  const cardWidth = (screenWidth - 4 * spacing.lg - 2 * spacing.sm) / SAMPLE_CARDS.length;
  const cardSize = { width: cardWidth, height: isCompact ? 72 : cardWidth * 1.1 };

  function speakSample(label: string): void {
    speech.getState().speak({
      text: label,
      sourceId: label,
      onFinish(outcome) {
        if (outcome !== 'interrupted') onResult(outcome === 'completed');
      },
    });
    playHaptic('tap');
  }

  return (
    <View style={styles.panel}>
      <View style={styles.centeredRow}>
        <SymbolImage name="finch" size={isCompact ? 32 : 56} />
        <Text variant={isCompact ? 'heading' : 'title'} color="onTint" maxFontSizeMultiplier={1.2}>
          Tapfinch
        </Text>
      </View>
      <View style={[styles.cards, { height: cardSize.height }]}>
        {SAMPLE_CARDS.map((card) => (
          <PictureCard
            key={card.label}
            card={card}
            tint="white"
            size={cardSize}
            sourceId={card.label}
            onPress={() => speakSample(card.label)}
          />
        ))}
      </View>
      <View style={styles.centeredRow}>
        <Icon name="volume-high" size={18} color="onTint" />
        <Text variant="label" color="onTint" style={styles.hint}>
          Tap a card to hear it
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: 28,
    backgroundColor: tints.orange,
  },
  centeredRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  cards: { flexDirection: 'row', gap: spacing.sm },
  hint: { flexShrink: 1 },
});
