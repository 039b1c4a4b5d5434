import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { fontFamilies, Text, tints, TolerantTouchable, type Tint } from '../design-system';
import { computeCardLayout, type CardSize } from './cardLayout';
import { CardPicture, type CardAppearance } from './CardPicture';
import { SpeakingOutline } from './SpeakingOutline';

interface PictureCardProps {
  card: CardAppearance;
  tint: Tint;
  /** The size of the parent view, which the card fills. */
  size: CardSize;
  /** The card is marked while this id is spoken. */
  sourceId?: string;
  /** Defaults to the card's label. */
  accessibleName?: string;
  onPress: () => void;
  /** Absolutely positioned decoration. */
  children?: ReactNode;
}

/** A pressable picture and label: a board card, category tile, Quick Word or strip chip. */
export function PictureCard({
  card,
  tint,
  size,
  sourceId,
  accessibleName = card.label,
  onPress,
  children,
}: PictureCardProps): ReactElement {
  const layout = computeCardLayout(card.label, size);
  const { paddingTop, borderRadius } = layout;
  return (
    <TolerantTouchable
      label={accessibleName}
      onPress={onPress}
      style={[styles.card, { paddingTop, borderRadius, backgroundColor: tints[tint] }]}
    >
      <CardPicture card={card} size={layout.pictureSize} />
      <Text
        color="onTint"
        isCentered
        allowFontScaling={false}
        numberOfLines={layout.lineCount}
        style={[styles.label, layout.labelStyle]}
      >
        {card.label}
      </Text>
      {sourceId !== undefined && (
        <SpeakingOutline sourceId={sourceId} borderRadius={borderRadius} />
      )}
      {children}
    </TolerantTouchable>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center' },
  label: { alignSelf: 'stretch', fontFamily: fontFamilies.bold },
});
