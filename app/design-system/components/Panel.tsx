import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook } from '../themes/ColorProvider';
import { radii, spacing } from '../tokens/dimensions';

/** A rounded surface with padding, for content that is not a list of rows. */
export function Panel({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().panel, style]} {...props} />;
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
