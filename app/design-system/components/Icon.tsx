import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useColors } from '../themes/ColorProvider';
import type { ColorRole } from '../themes/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFontSources = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the enclosing control supplies the accessible name. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
