import type { ReactElement, ReactNode } from 'react';

import { createStyleHook } from '../themes/ColorProvider';
import { radii, sizes, spacing } from '../tokens/dimensions';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  leading?: ReactNode;
}

/** One option of a radio group. */
export function Chip({ label, isSelected, onSelect, leading }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={label}
      isChecked={isSelected}
      onPress={onSelect}
      style={[styles.chip, !leading && styles.textOnly, isSelected && styles.selected]}
    >
      {leading}
      <Text variant="label" color={isSelected ? 'onAccent' : 'textPrimary'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
    paddingRight: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  textOnly: { paddingLeft: spacing.lg, paddingRight: spacing.lg },
  label: { fontSize: 13 },
  selected: { backgroundColor: colors.accent },
}));
