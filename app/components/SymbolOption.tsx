import type { ReactElement } from 'react';

import { createStyleHook, radii, spacing, Text, tints, Touchable } from '../design-system';
import type { CatalogSymbol } from '../domain/symbolCatalog';
import { SymbolImage } from './SymbolImage';

interface SymbolOptionProps {
  symbol: CatalogSymbol;
  width: number;
  isSelected: boolean;
  showsLabel: boolean;
  onSelect: () => void;
}

export function SymbolOption(props: SymbolOptionProps): ReactElement {
  const { symbol, width, isSelected, showsLabel, onSelect } = props;
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={`${symbol.label} symbol`}
      isChecked={isSelected}
      onPress={onSelect}
      style={[styles.option, { width }, isSelected && styles.selected]}
    >
      <SymbolImage name={symbol.name} size={Math.round(width * 0.7)} />
      {showsLabel && (
        <Text variant="caption" color="onTint" isCentered maxFontSizeMultiplier={1.3}>
          {symbol.label}
        </Text>
      )}
    </Touchable>
  );
}

// The symbols have dark outlines, so the fill is light in both color schemes.
const useStyles = createStyleHook((colors) => ({
  option: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: radii.input,
    borderColor: tints.sand,
    backgroundColor: tints.sand,
  },
  selected: { borderColor: colors.focusBorder, backgroundColor: tints.orange },
}));
