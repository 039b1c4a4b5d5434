/** Released keys and prefixes never change. See docs/storage-format.md. */
export const STORAGE_KEYS = {
  settings: 'settings',
  categories: 'categories',
  cards: 'cards',
  cardDraft: 'cardDraft',
  phrases: 'phrases',
} as const;

export const STORAGE_KEY_PREFIXES = {
  schedule: 'schedule/',
  usage: 'usage/',
  activeDate: 'activeDate/',
  recovery: 'recovery/',
} as const;
