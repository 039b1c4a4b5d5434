import { useState, type ReactElement } from 'react';

import { UnreadableState } from '../../components/UnreadableState';
import { LoadingState, ScreenScaffold } from '../../design-system';
import { toLocalDate, type LocalDate } from '../../domain/localDate';
import {
  getSectionItems,
  moveScheduleItem,
  SCHEDULE_SECTIONS,
  type ScheduleItem,
  type ScheduleSection,
} from '../../domain/schedule';
import { useScheduleDay } from '../../hooks/useScheduleDay';
import { useScheduleStore } from '../../hooks/useStores';
import type { ParentScreenProps } from '../../navigators/routes';
import { CopyDayButton } from './components/CopyDayButton';
import { DateSelector } from './components/DateSelector';
import { SectionEditor } from './components/SectionEditor';
import { UndoBar } from './components/UndoBar';

interface Deletion {
  label: string;
  itemsBefore: readonly ScheduleItem[];
  itemsAfter: readonly ScheduleItem[];
}

export function ScheduleEditorScreen(props: ParentScreenProps<'ScheduleEditor'>): ReactElement {
  const { navigation } = props;
  const updateItems = useScheduleStore((state) => state.updateItems);
  const [date, setDate] = useState<LocalDate>(() => toLocalDate(new Date()));
  const [deletion, setDeletion] = useState<Deletion | null>(null);
  const day = useScheduleDay(date);
  const items = day?.status === 'ready' ? day.items : [];
  // Any later edit replaces `items`, which disables undo, so it never reverts other changes.
  const canUndo = deletion?.itemsAfter === items;

  function deleteItem(itemId: string, label: string): void {
    const itemsAfter = items.filter(({ id }) => id !== itemId);
    updateItems(date, () => itemsAfter);
    setDeletion({ label, itemsBefore: items, itemsAfter });
  }

  function renderSection(section: ScheduleSection): ReactElement {
    return (
      <SectionEditor
        key={section}
        section={section}
        items={getSectionItems(items, section)}
        onAdd={() => navigation.navigate('ScheduleItemPicker', { date, section })}
        onMove={(fromIndex, toIndex) =>
          updateItems(date, (dayItems) => moveScheduleItem(dayItems, section, fromIndex, toIndex))
        }
        onDelete={deleteItem}
      />
    );
  }

  return (
    <ScreenScaffold
      title="Schedule Editor"
      onBack={navigation.goBack}
      footer={
        <>
          {canUndo && (
            <UndoBar
              message={`Removed ${deletion.label}`}
              onUndo={() => updateItems(date, () => deletion.itemsBefore)}
            />
          )}
          <CopyDayButton date={date} items={items} onCopied={setDate} />
        </>
      }
    >
      <DateSelector date={date} onChange={setDate} />
      {!day && <LoadingState label="Loading this day" />}
      {day?.status === 'unreadable' && <UnreadableState subject="this day" />}
      {day?.status === 'ready' && SCHEDULE_SECTIONS.map(renderSection)}
    </ScreenScaffold>
  );
}
