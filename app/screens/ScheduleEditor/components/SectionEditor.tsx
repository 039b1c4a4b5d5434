import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardThumbnail } from '../../../components/CardThumbnail';
import { ReorderButtons } from '../../../components/ReorderButtons';
import { SymbolImage } from '../../../components/SymbolImage';
import { Button, IconTile, ListGroup, ListRow, spacing, Text } from '../../../design-system';
import {
  MAX_SECTION_ITEM_COUNT,
  SECTION_NAMES,
  type ScheduleItem,
  type ScheduleSection,
} from '../../../domain/schedule';
import { formatCount } from '../../../domain/text';
import { useDeferredTail } from '../../../hooks/useDeferredTail';
import { useScheduleItemContent } from '../../../hooks/useScheduleItemContent';

const SECTION_HOURS: Record<ScheduleSection, string> = {
  morning: 'Before noon',
  afternoon: 'Noon to 5 pm',
  evening: 'From 5 pm',
};

interface ItemActions {
  onMove: (fromIndex: number, toIndex: number) => void;
  onDelete: (itemId: string, label: string) => void;
}

interface ItemRowProps extends ItemActions {
  item: ScheduleItem;
  index: number;
  itemCount: number;
}

function ItemRow({ item, index, itemCount, onMove, onDelete }: ItemRowProps): ReactElement {
  const content = useScheduleItemContent(item);
  const { label } = content;
  return (
    <ListRow
      title={label}
      subtitle={item.done ? 'Done' : undefined}
      leading={<CardThumbnail card={content} />}
      actions={
        <>
          <ReorderButtons label={label} index={index} itemCount={itemCount} onMove={onMove} />
          <Button
            label={`Remove ${label}`}
            icon="trash"
            size="icon"
            variant="onSurface"
            onPress={() => onDelete(item.id, label)}
          />
        </>
      }
    />
  );
}

interface SectionEditorProps extends ItemActions {
  section: ScheduleSection;
  items: readonly ScheduleItem[];
  onAdd: () => void;
}

export function SectionEditor(props: SectionEditorProps): ReactElement {
  const { section, items, onAdd, ...itemActions } = props;
  const renderedItems = useDeferredTail(items);
  const name = SECTION_NAMES[section];
  return (
    <View testID={`section-editor-${section}`} style={styles.section}>
      <View style={styles.header}>
        <SymbolImage name={section} size={28} />
        <Text role="heading" variant="subheading" style={styles.name}>
          {name}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {SECTION_HOURS[section]}
        </Text>
      </View>
      <ListGroup>
        {renderedItems.map((item, index) => (
          <ItemRow
            key={item.id}
            item={item}
            index={index}
            itemCount={items.length}
            {...itemActions}
          />
        ))}
        {items.length < MAX_SECTION_ITEM_COUNT ? (
          <ListRow
            title="Add item"
            subtitle={`${name} has ${items.length > 0 ? formatCount(items.length, 'item') : 'nothing yet'}`}
            leading={<IconTile icon="add" tint="orange" />}
            onPress={onAdd}
          />
        ) : (
          <ListRow
            title={`${name} is full`}
            subtitle={`It holds ${MAX_SECTION_ITEM_COUNT} items. Remove one to add another.`}
            leading={<IconTile icon="alert-circle" tint="yellow" />}
          />
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  name: { flexGrow: 1 },
});
