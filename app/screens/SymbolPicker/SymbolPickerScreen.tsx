import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { createGroupRows, type GroupedRow } from '../../components/groupedRows';
import { ListSectionTitle } from '../../components/ListSectionTitle';
import { SymbolOption } from '../../components/SymbolOption';
import { Button, ListScaffold, SearchBox, sizes, spacing } from '../../design-system';
import { getPageCount, getPageItems } from '../../domain/paging';
import {
  searchSymbols,
  suggestSymbols,
  SYMBOL_GROUPS,
  type CatalogSymbol,
  type SymbolGroup,
} from '../../domain/symbolCatalog';
import { useCardDraftStore } from '../../hooks/useStores';
import type { ParentScreenProps } from '../../navigators/routes';

const MIN_OPTION_WIDTH = 80;

type Row = GroupedRow<string, { id: string; symbols: CatalogSymbol[] }>;

function getSymbolGroups(query: string, cardLabel: string): readonly SymbolGroup[] {
  if (query.trim() !== '') return [{ title: 'Results', symbols: searchSymbols(query) }];
  return [{ title: 'Suggested', symbols: suggestSymbols(cardLabel) }, ...SYMBOL_GROUPS];
}

function createRows({ title, symbols }: SymbolGroup, columnCount: number): Row[] {
  if (symbols.length === 0) return [];
  const symbolRows = Array.from(
    { length: getPageCount(symbols.length, columnCount) },
    (_, index) => ({
      id: `${title}:${index}`,
      symbols: getPageItems(symbols, index, columnCount),
    }),
  );
  return createGroupRows(title, title, symbolRows);
}

export function SymbolPickerScreen({
  navigation,
}: ParentScreenProps<'SymbolPicker'>): ReactElement {
  const cardLabel = useCardDraftStore(({ draft }) => draft?.fields.label ?? '');
  const selectedSymbol = useCardDraftStore(({ draft }) => draft?.fields.symbol ?? null);
  const updateFields = useCardDraftStore((state) => state.updateFields);
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery);

  const rowWidth = Math.min(useWindowDimensions().width, sizes.maxColumnWidth) - 2 * spacing.lg;
  const columnCount = Math.floor((rowWidth + spacing.sm) / (MIN_OPTION_WIDTH + spacing.sm));
  const optionWidth = (rowWidth + spacing.sm) / columnCount - spacing.sm;
  const rows = useMemo(
    () => getSymbolGroups(query, cardLabel).flatMap((group) => createRows(group, columnCount)),
    [query, cardLabel, columnCount],
  );

  function selectSymbol(symbol: string | null): void {
    updateFields({ symbol });
    navigation.goBack();
  }

  function renderRow({ item: row }: { item: Row }): ReactElement {
    if (row.type === 'header') return <ListSectionTitle title={row.group} />;
    return (
      <View style={styles.row}>
        {row.item.symbols.map((symbol) => (
          <SymbolOption
            key={symbol.name}
            symbol={symbol}
            width={optionWidth}
            isSelected={symbol.name === selectedSymbol}
            showsLabel
            onSelect={() => selectSymbol(symbol.name)}
          />
        ))}
      </View>
    );
  }

  return (
    <ListScaffold
      title="Pick a symbol"
      onBack={navigation.goBack}
      headerAction={
        selectedSymbol !== null && (
          <Button
            label="No symbol"
            size="small"
            variant="secondary"
            onPress={() => selectSymbol(null)}
          />
        )
      }
      list={{
        data: rows,
        renderItem: renderRow,
        ListEmptyComponent: (
          <EmptyState
            isSmall
            title="No symbols found"
            message="Try a simpler word, or go back and use a photo."
          />
        ),
      }}
    >
      <SearchBox label="Search symbols" query={typedQuery} onChangeQuery={setTypedQuery} />
    </ListScaffold>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.sm },
});
