import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SymbolOption } from '../../../components/SymbolOption';
import { sizes, spacing, Text } from '../../../design-system';
import { suggestSymbols } from '../../../domain/symbolCatalog';
import { useCardDraftStore } from '../../../hooks/useStores';

interface SymbolSuggestionsProps {
  label: string;
  selectedSymbol: string | null;
}

export function SymbolSuggestions(props: SymbolSuggestionsProps): ReactElement | null {
  const updateFields = useCardDraftStore((state) => state.updateFields);
  const label = useDeferredValue(props.label);
  const symbols = useMemo(() => suggestSymbols(label), [label]);
  if (symbols.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View role="radiogroup" aria-label="Suggested symbols" style={styles.row}>
        <Text variant="secondary" color="textSecondary" aria-hidden>
          Suggested
        </Text>
        {symbols.map((symbol) => (
          <SymbolOption
            key={symbol.name}
            symbol={symbol}
            width={sizes.button}
            isSelected={symbol.name === props.selectedSymbol}
            showsLabel={false}
            onSelect={() => updateFields({ symbol: symbol.name })}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: 2 },
});
