import type { ReactElement } from 'react';

import { createStyleHook, radii, spacing, Text, Touchable } from '../design-system';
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
        <Text variant="caption" isCentered maxFontSizeMultiplier={1.3}>
          {symbol.label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  option: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: radii.input,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.focusBorder },
}));
