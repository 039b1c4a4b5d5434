import { z } from 'zod/v3';

import { moveItem } from './moveItem';

export const SCHEDULE_SECTIONS = ['morning', 'afternoon', 'evening'] as const;
export const MAX_SECTION_ITEM_COUNT = 30;

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

export const scheduleItemSchema = z.object({
  id: z.string().min(1),
  section: z.enum(SCHEDULE_SECTIONS),
  cardId: z.string().nullable(),
  /** Shown if `cardId` is `null` or its card no longer exists. */
  label: z.string().min(1),
  order: z.number().int(),
  done: z.boolean(),
});

export type ScheduleSection = (typeof SCHEDULE_SECTIONS)[number];
export type ScheduleItem = z.infer<typeof scheduleItemSchema>;
export type NewScheduleItem = Pick<ScheduleItem, 'section' | 'cardId' | 'label'>;

export const SECTION_NAMES: Record<ScheduleSection, string> = {
  morning: 'Morning',
  afternoon: 'Afternoon',
  evening: 'Evening',
};

export function getSectionAt(time: Date): ScheduleSection {
  if (time.getHours() < AFTERNOON_START_HOUR) return 'morning';
  return time.getHours() < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

export function getSectionItems(
  items: readonly ScheduleItem[],
  section: ScheduleSection,
): ScheduleItem[] {
  return items
    .filter((item) => item.section === section)
    .sort((first, second) => first.order - second.order);
}

/** Returns the first section that would exceed its limit if `newItems` were appended. */
export function findOverflowingSection(
  items: readonly ScheduleItem[],
  newItems: readonly NewScheduleItem[],
): ScheduleSection | undefined {
  const allItems = [...items, ...newItems];
  return SCHEDULE_SECTIONS.find(
    (section) =>
      allItems.filter((item) => item.section === section).length > MAX_SECTION_ITEM_COUNT,
  );
}

/** Appends `newItems` to their sections, each with a new id and not done. */
export function appendItems(
  items: readonly ScheduleItem[],
  newItems: readonly NewScheduleItem[],
  createId: () => string,
): ScheduleItem[] {
  const result = [...items];
  for (const { section, cardId, label } of newItems) {
    const order = (getSectionItems(result, section).at(-1)?.order ?? -1) + 1;
    result.push({ id: createId(), section, cardId, label, order, done: false });
  }
  return result;
}

export function getItemsInDayOrder(items: readonly ScheduleItem[]): ScheduleItem[] {
  return SCHEDULE_SECTIONS.flatMap((section) => getSectionItems(items, section));
}

export function moveScheduleItem(
  items: readonly ScheduleItem[],
  section: ScheduleSection,
  fromIndex: number,
  toIndex: number,
): ScheduleItem[] {
  const reorderedItems = moveItem(getSectionItems(items, section), fromIndex, toIndex);
  return [
    ...items.filter((item) => item.section !== section),
    ...reorderedItems.map((item, order) => ({ ...item, order })),
  ];
}

export function toggleItemDone(items: readonly ScheduleItem[], itemId: string): ScheduleItem[] {
  return items.map((item) => (item.id === itemId ? { ...item, done: !item.done } : item));
}
