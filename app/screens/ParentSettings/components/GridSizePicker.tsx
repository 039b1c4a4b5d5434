import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, radii, spacing, Text, Touchable } from '../../../design-system';
import { GRID_SIZES, type GridSize } from '../../../domain/settings';

function GridPicture(props: { gridSize: GridSize; isSelected: boolean }): ReactElement {
  const styles = useStyles();
  const indexes = Array.from({ length: props.gridSize }, (_, index) => index);
  return (
    <View style={styles.picture}>
      {indexes.map((rowIndex) => (
        <View key={rowIndex} style={styles.pictureRow}>
          {indexes.map((columnIndex) => (
            <View
              key={columnIndex}
              style={[styles.cell, props.isSelected && styles.selectedCell]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

interface GridSizePickerProps {
  gridSize: GridSize;
  onChange: (gridSize: GridSize) => void;
}

export function GridSizePicker({ gridSize, onChange }: GridSizePickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.picker}>
      <Text variant="rowTitle">Grid size</Text>
      <View role="radiogroup" aria-label="Grid size" style={styles.options}>
        {GRID_SIZES.map((size) => {
          const label = `${size} × ${size}`;
          const isSelected = size === gridSize;
          return (
            <Touchable
              key={size}
              role="radio"
              label={label}
              isChecked={isSelected}
              onPress={() => onChange(size)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <GridPicture gridSize={size} isSelected={isSelected} />
              <Text variant="label">{label}</Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  picker: { gap: spacing.sm, padding: spacing.lg },
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: radii.input,
    borderColor: colors.controlBackground,
    backgroundColor: colors.controlBackground,
  },
  selectedOption: { borderColor: colors.focusBorder },
  picture: { width: 44, height: 44, gap: 3 },
  pictureRow: { flex: 1, flexDirection: 'row', gap: 3 },
  cell: { flex: 1, borderRadius: 3, opacity: 0.55, backgroundColor: colors.controlBorder },
  selectedCell: { opacity: 1, backgroundColor: colors.accent },
}));
