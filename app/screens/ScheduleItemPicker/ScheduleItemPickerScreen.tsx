import { useMemo, useState, type ReactElement } from 'react';

import { CardThumbnail } from '../../components/CardThumbnail';
import { CategoryFilter } from '../../components/CategoryChips';
import { SelectionMark } from '../../components/SelectionMark';
import {
  Button,
  FieldError,
  IconTile,
  ListGroup,
  ListGroupItem,
  ListRow,
  ListScaffold,
  SearchBox,
} from '../../design-system';
import { getCategoryCards, type Card } from '../../domain/card';
import { labelSchema } from '../../domain/cardDraft';
import { searchCards } from '../../domain/cardEditing';
import {
  appendItems,
  findOverflowingSection,
  MAX_SECTION_ITEM_COUNT,
  SECTION_NAMES,
  type NewScheduleItem,
} from '../../domain/schedule';
import { collapseWhitespace, formatCount } from '../../domain/text';
import { useScheduleDay } from '../../hooks/useScheduleDay';
import { useCardsStore, useStores } from '../../hooks/useStores';
import type { ParentScreenProps } from '../../navigators/routes';

/** Its cards are the usual steps of a day, so it is listed first. */
const ROUTINE_CATEGORY_ID = 'routine';

export function ScheduleItemPickerScreen(
  props: ParentScreenProps<'ScheduleItemPicker'>,
): ReactElement {
  const { date, section } = props.route.params;
  const { schedule, toast, services } = useStores();
  const { cards, categories } = useCardsStore((state) => state);
  const day = useScheduleDay(date);
  const [query, setQuery] = useState('');
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const [selection, setSelection] = useState<readonly NewScheduleItem[]>([]);
  const typedLabel = collapseWhitespace(query);
  const labelError = labelSchema.safeParse(typedLabel).error?.issues[0]?.message;

  const matchingCards = useMemo(() => {
    const allCategoryIds = new Set([ROUTINE_CATEGORY_ID, ...categories.map(({ id }) => id)]);
    const searchResults = searchCards(cards, query);
    const categoryIds = categoryId === null ? [...allCategoryIds] : [categoryId];
    return categoryIds.flatMap((id) => getCategoryCards(searchResults, id));
  }, [cards, categories, categoryId, query]);

  /** Returns `false` if the section has no room. */
  function selectItem(cardId: string | null, label: string): boolean {
    const newSelection = [...selection, { section, cardId, label }];
    if (findOverflowingSection(day?.status === 'ready' ? day.items : [], newSelection)) {
      toast
        .getState()
        .showToast(`${SECTION_NAMES[section]} can hold ${MAX_SECTION_ITEM_COUNT} items`);
      return false;
    }
    setSelection(newSelection);
    return true;
  }

  function selectTypedLabel(): void {
    if (selectItem(null, typedLabel)) setQuery('');
  }

  function deselectItem(item: NewScheduleItem): void {
    setSelection(selection.filter((selectedItem) => selectedItem !== item));
  }

  function addSelection(): void {
    const { updateItems } = schedule.getState();
    updateItems(date, (items) => appendItems(items, selection, services.random.createUuid));
    setSelection([]);
    props.navigation.goBack();
  }

  function renderCard({ item: card, index }: { item: Card; index: number }): ReactElement {
    const selectedItem = selection.find(({ cardId }) => cardId === card.id);
    return (
      <ListGroupItem isFirst={index === 0} isLast={index === matchingCards.length - 1}>
        <ListRow
          role="checkbox"
          title={card.label}
          isChecked={selectedItem !== undefined}
          leading={<CardThumbnail card={card} />}
          trailing={<SelectionMark isSelected={selectedItem !== undefined} />}
          onPress={() =>
            selectedItem ? deselectItem(selectedItem) : selectItem(card.id, card.label)
          }
        />
      </ListGroupItem>
    );
  }

  const typedItems = selection.filter(({ cardId }) => cardId === null);
  const canAddTypedLabel = labelError === undefined;
  return (
    <ListScaffold
      title={`Add to ${SECTION_NAMES[section]}`}
      onBack={props.navigation.goBack}
      list={{ data: matchingCards, renderItem: renderCard }}
      footer={
        <Button
          label={
            selection.length > 0 ? `Add ${formatCount(selection.length, 'item')}` : 'Add items'
          }
          isDisabled={selection.length === 0}
          onPress={addSelection}
        />
      }
    >
      <SearchBox label="Search cards or type a label" query={query} onChangeQuery={setQuery} />
      <FieldError message={typedLabel === '' ? undefined : labelError} />
      <CategoryFilter selectedId={categoryId} onSelect={setCategoryId} />
      {(canAddTypedLabel || typedItems.length > 0) && (
        <ListGroup>
          {canAddTypedLabel && (
            <ListRow
              title={`Use "${typedLabel}"`}
              subtitle="As a label, without a card"
              leading={<IconTile icon="add" tint="orange" />}
              trailing={<SelectionMark isSelected={false} />}
              onPress={selectTypedLabel}
            />
          )}
          {typedItems.map((item, index) => (
            <ListRow
              key={index}
              role="checkbox"
              title={item.label}
              isChecked
              leading={<IconTile icon="text" tint="gray" />}
              trailing={<SelectionMark isSelected />}
              onPress={() => deselectItem(item)}
            />
          ))}
        </ListGroup>
      )}
    </ListScaffold>
  );
}
