import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, tints } from '../design-system';
import { CardPicture, type CardAppearance } from './CardPicture';
import { getCategoryTint } from './categoryTints';

interface CardThumbnailProps {
  card: CardAppearance & { categoryId: string | null };
  size?: number;
  isDimmed?: boolean;
}

export function CardThumbnail(props: CardThumbnailProps): ReactElement {
  const { card, size = sizes.iconTile, isDimmed = false } = props;
  const backgroundColor = tints[getCategoryTint(card.categoryId)];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor },
        isDimmed && styles.dimmed,
      ]}
    >
      <CardPicture card={card} size={Math.round(size * 0.82)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  dimmed: { opacity: 0.55 },
});
