export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tile: 14, input: 16, card: 24, pill: 36 } as const;

export const sizes = {
  touchTarget: 44,
  iconTile: 48,
  button: 56,
  row: 72,
  /** Keeps parent screens readable on a tablet. */
  maxColumnWidth: 640,
} as const;

export const DISABLED_OPACITY = 0.4;
