import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../design-system';
import { QUICK_WORDS } from '../domain/seed';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { useStores } from '../hooks/useStores';
import { PictureCard } from './PictureCard';

const BAR_PADDING = 5;

export function QuickWordsBar(): ReactElement {
  const styles = useStyles();
  const { pressQuickWord } = useStores().childActions;
  const { barHeight, contentWidth, gutter, gap } = useScreenLayout();
  const cardSize = {
    width: (contentWidth + BAR_PADDING) / QUICK_WORDS.length - BAR_PADDING,
    height: barHeight - 2 * BAR_PADDING,
  };
  const barStyle = {
    height: barHeight,
    marginHorizontal: gutter - BAR_PADDING,
    marginBottom: gap,
    borderRadius: Math.min(29, barHeight * 0.3),
  };
  return (
    <View role="toolbar" aria-label="Quick Words" style={[styles.bar, barStyle]}>
      {QUICK_WORDS.map((card) => (
        <PictureCard
          key={card.id}
          card={card}
          tint="white"
          size={cardSize}
          sourceId={card.id}
          onPress={() => pressQuickWord(card)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    gap: BAR_PADDING,
    padding: BAR_PADDING,
    backgroundColor: colors.capsuleBackground,
  },
}));
