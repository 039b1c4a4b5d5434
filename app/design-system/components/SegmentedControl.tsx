import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../themes/ColorProvider';
import { radii, sizes, spacing } from '../tokens/dimensions';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A radio group for use on a `Panel`. */
export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            isChecked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'onInverse' : 'textPrimary'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.controlBackground,
  },
  segment: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.inverseBackground },
}));
