import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, spacing } from '../design-system';
import { useCardsStore } from '../hooks/useStores';
import { SymbolImage } from './SymbolImage';

interface CategoryChipsProps<Selection> {
  selectedId: string | null;
  onSelect: (categoryId: Selection) => void;
}

function CategoryOptions({ selectedId, onSelect }: CategoryChipsProps<string>): ReactElement[] {
  const categories = useCardsStore((state) => state.categories);
  return categories.map(({ id, name, icon }) => (
    <Chip
      key={id}
      label={name}
      isSelected={id === selectedId}
      onSelect={() => onSelect(id)}
      leading={<SymbolImage name={icon} size={22} />}
    />
  ));
}

/** Every category, wrapped onto as many rows as needed. */
export function CategoryPicker(props: CategoryChipsProps<string>): ReactElement {
  return (
    <View role="radiogroup" aria-label="Category" style={styles.picker}>
      <CategoryOptions {...props} />
    </View>
  );
}

/** One scrolling row. `null` selects all categories. */
export function CategoryFilter(props: CategoryChipsProps<string | null>): ReactElement {
  const { selectedId, onSelect } = props;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label="Filter by category" style={styles.filter}>
        <Chip label="All" isSelected={selectedId === null} onSelect={() => onSelect(null)} />
        <CategoryOptions {...props} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  scroller: { marginHorizontal: -spacing.lg },
  filter: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
