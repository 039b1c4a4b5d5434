import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontFamilies, Icon, Text } from '../design-system';
import type { Card } from '../domain/card';
import { getFirstCharacter } from '../domain/text';
import { useStores } from '../hooks/useStores';
import { SymbolImage } from './SymbolImage';

export type CardAppearance = Pick<Card, 'label' | 'symbol' | 'imageUri'>;

interface CardPictureProps {
  card: CardAppearance;
  size: number;
}

/** Shows the card's photo, else its symbol, else the first letter of its label. */
export function CardPicture({ card, size }: CardPictureProps): ReactElement {
  const { photos } = useStores().services;
  const [missingFileName, setMissingFileName] = useState<string | null>(null);
  const { imageUri, symbol, label } = card;
  const box = { width: size, height: size };

  if (imageUri !== null && imageUri !== missingFileName) {
    return (
      <Image
        source={{ uri: photos.getPhotoUri(imageUri) }}
        recyclingKey={imageUri}
        cachePolicy="memory"
        accessibilityLabel=""
        onError={() => setMissingFileName(imageUri)}
        style={[box, { borderRadius: size * 0.16 }]}
      />
    );
  }
  if (symbol !== null) return <SymbolImage name={symbol} size={size} />;

  const letter = getFirstCharacter(label).toUpperCase();
  const letterStyle = { fontFamily: fontFamilies.bold, fontSize: size * 0.66, lineHeight: size };
  return (
    <View style={[box, styles.letterBox]} aria-hidden>
      {letter === '' ? (
        <Icon name="image" size={size * 0.55} color="onTintSecondary" />
      ) : (
        <Text color="onTint" allowFontScaling={false} style={letterStyle}>
          {letter}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  letterBox: { alignItems: 'center', justifyContent: 'center' },
});
