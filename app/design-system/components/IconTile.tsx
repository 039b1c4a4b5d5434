import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '../tokens/dimensions';
import { tints, type Tint } from '../tokens/palette';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tint: Tint;
  size?: number;
}

export function IconTile({ icon, tint, size = sizes.iconTile }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tints[tint] }]}>
      <Icon name={icon} size={Math.round(size * 0.46)} color="onTint" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
