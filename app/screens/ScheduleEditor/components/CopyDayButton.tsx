import { useState, type ReactElement } from 'react';

import { Button, Dialog } from '../../../design-system';
import { formatLocalDate } from '../../../domain/formatLocalDate';
import { addLocalDays, type LocalDate } from '../../../domain/localDate';
import {
  appendItems,
  findOverflowingSection,
  getItemsInDayOrder,
  MAX_SECTION_ITEM_COUNT,
  SECTION_NAMES,
  type ScheduleItem,
} from '../../../domain/schedule';
import { formatCount } from '../../../domain/text';
import { useStores } from '../../../hooks/useStores';

interface CopyDayButtonProps {
  date: LocalDate;
  items: readonly ScheduleItem[];
  onCopied: (targetDate: LocalDate) => void;
}

/** The items that are already on the day to copy to. */
interface Conflict {
  targetDate: LocalDate;
  existingItems: readonly ScheduleItem[];
}

export function CopyDayButton({ date, items, onCopied }: CopyDayButtonProps): ReactElement {
  const { schedule, toast, confirmSave, services } = useStores();
  const [conflict, setConflict] = useState<Conflict | null>(null);

  function copyItems(targetDate: LocalDate, keptItems: readonly ScheduleItem[]): void {
    const copiedItems = appendItems(
      keptItems,
      getItemsInDayOrder(items),
      services.random.createUuid,
    );
    confirmSave(`Copied to ${formatLocalDate(targetDate, 'weekdayMonthDay')}`);
    schedule.getState().updateItems(targetDate, () => copiedItems);
    setConflict(null);
    onCopied(targetDate);
  }

  async function startCopy(): Promise<void> {
    const targetDate = addLocalDays(date, 1);
    const targetDay = await schedule.getState().loadDay(targetDate);
    if (targetDay.status === 'unreadable') toast.getState().showToast("Couldn't load the next day");
    else if (targetDay.items.length === 0) copyItems(targetDate, []);
    else setConflict({ targetDate, existingItems: targetDay.items });
  }

  function renderConflictDialog({ targetDate, existingItems }: Conflict): ReactElement {
    const fullSection = findOverflowingSection(existingItems, items);
    const addAction = {
      label: 'Add to them',
      variant: 'primary',
      onPress: () => copyItems(targetDate, existingItems),
    } as const;
    const replaceAction = {
      label: 'Replace them',
      variant: 'destructive',
      onPress: () => copyItems(targetDate, []),
    } as const;
    return (
      <Dialog
        title={`${formatLocalDate(targetDate, 'fullWeekday')} already has ${formatCount(existingItems.length, 'item')}`}
        message={
          fullSection
            ? `Adding to them would put more than ${MAX_SECTION_ITEM_COUNT} items in the ${SECTION_NAMES[fullSection]}, so they can only be replaced.`
            : 'Add these items after them, or replace them?'
        }
        actions={fullSection ? [replaceAction] : [addAction, replaceAction]}
        onDismiss={() => setConflict(null)}
      />
    );
  }

  return (
    <>
      <Button
        label="Copy to next day"
        icon="copy"
        variant="secondary"
        isDisabled={items.length === 0}
        onPress={startCopy}
      />
      {conflict && renderConflictDialog(conflict)}
    </>
  );
}
