import type { Tint } from '../design-system';

const CATEGORY_TINTS: Readonly<Record<string, Tint>> = {
  feelings: 'yellow',
  needs: 'coral',
  actions: 'green',
  social: 'pink',
  'food-and-drink': 'orange',
  'body-and-senses': 'teal',
  routine: 'purple',
  people: 'blue',
  places: 'lime',
};

export function getCategoryTint(categoryId: string | null): Tint {
  return CATEGORY_TINTS[categoryId ?? ''] ?? 'gray';
}
