import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { CardSize } from '../../../components/cardLayout';
import type { CardAppearance } from '../../../components/CardPicture';
import { getCategoryTint } from '../../../components/categoryTints';
import { PictureCard } from '../../../components/PictureCard';
import { MAX_PRESS_DISTANCE, tints } from '../../../design-system';
import type { GridSize } from '../../../domain/settings';
import { useScreenLayout } from '../../../hooks/useScreenLayout';

const MIN_SWIPE_DISTANCE = 20;

export interface GridItem {
  card: CardAppearance & { id: string; categoryId: string };
  isCategory: boolean;
  onPress: () => void;
}

interface GridCellProps {
  item: GridItem;
  size: CardSize;
  gap: number;
}

function GridCell({ item: { card, isCategory, onPress }, size, gap }: GridCellProps): ReactElement {
  const tint = getCategoryTint(card.categoryId);
  const stackEdgeStyle = {
    top: -(gap / 2 + 2),
    height: gap / 2 + 0.5,
    backgroundColor: tints[tint],
  };
  return (
    <PictureCard card={card} tint={tint} size={size} sourceId={card.id} onPress={onPress}>
      {isCategory && <View style={[styles.stackEdge, stackEdgeStyle]} />}
    </PictureCard>
  );
}

interface BoardGridProps {
  /** The items of one page. A page that is not full keeps the cell size. */
  items: readonly GridItem[];
  gridSize: GridSize;
  size: CardSize;
  onTurnPage: (offset: number) => void;
}

export function BoardGrid({ items, gridSize, size, onTurnPage }: BoardGridProps): ReactElement {
  const { gap } = useScreenLayout();
  const indexes = Array.from({ length: gridSize }, (_, index) => index);
  const cellSize = {
    width: (size.width + gap) / gridSize - gap,
    height: (size.height + gap) / gridSize - gap,
  };

  // The swipe activates exactly where a press stops counting, and then cancels that press.
  const swipe = Gesture.Pan()
    .runOnJS(true)
    // Without it, a resting hand that drifts keeps the swipe active and cancels every later tap.
    .maxPointers(1)
    .activeOffsetX([-MAX_PRESS_DISTANCE, MAX_PRESS_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onTurnPage(translationX < 0 ? 1 : -1);
      }
    });

  return (
    <GestureDetector gesture={swipe}>
      <View testID="board-grid" style={[styles.fill, { gap }]}>
        {indexes.map((rowIndex) => (
          <View key={rowIndex} style={[styles.row, { gap }]}>
            {indexes.map((columnIndex) => {
              const item = items[rowIndex * gridSize + columnIndex];
              // Keyed by position, so a new page reuses the native views and gesture handlers.
              return (
                <View key={columnIndex} style={styles.fill}>
                  {item && <GridCell item={item} size={cellSize} gap={gap} />}
                </View>
              );
            })}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  stackEdge: {
    position: 'absolute',
    left: '16%',
    right: '16%',
    borderTopLeftRadius: 8,
    borderTopRightRadius: 8,
  },
});
