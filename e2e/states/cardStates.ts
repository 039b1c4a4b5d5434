import type { Page } from '@playwright/test';

import { choosePhoto, createJpegFile, fillField, press } from '../support/preview';
import { fromSettings, simulateKeyboard, type ScreenState } from './screenState';

function withSearch(names: string[], query: string, laterNames: string[] = []) {
  return async (page: Page) => {
    await fromSettings(names)(page);
    await fillField(page, /^Search/, query);
    await press(page, ...laterNames);
  };
}

function withLabel(label: string, laterNames: string[] = [], query?: string) {
  return async (page: Page) => {
    await fromSettings(['New card'], query)(page);
    await fillField(page, 'Label', label);
    await press(page, ...laterNames);
  };
}

export const CARD_STATES: ScreenState[] = [
  {
    name: 'manage-cards',
    isPrimary: true,
    expectedText: '12 of 13 shown',
    open: fromSettings(['Manage Cards', 'People']),
  },
  {
    name: 'manage-cards-search',
    expectedText: 'Always shown',
    open: withSearch(['Manage Cards'], 'mo'),
  },
  {
    name: 'manage-cards-no-result',
    expectedText: 'No cards found',
    open: withSearch(['Manage Cards'], 'Trampoline'),
  },
  {
    name: 'reorder-cards',
    isPrimary: true,
    expectedText: 'Page 2',
    open: fromSettings(['2 × 2', 'Manage Cards', 'Reorder: Feelings']),
  },
  { name: 'card-editor-blank', expectedText: '0 / 40', open: fromSettings(['New card']) },
  {
    name: 'card-editor',
    isPrimary: true,
    expectedText: '7 / 40',
    open: withLabel('Grandma', ['Grandma symbol']),
  },
  {
    name: 'card-editor-no-label',
    expectedText: 'Type a label first.',
    open: fromSettings(['New card', 'Save']),
  },
  {
    name: 'card-editor-long-label',
    expectedText: 'Keep the label to 40 characters.',
    open: withLabel('Zoë wants to see the big swimming pool at school'),
  },
  {
    name: 'card-editor-keyboard-open',
    expectedText: 'Suggested',
    async open(page) {
      await withLabel('Puppy')(page);
      await simulateKeyboard(page);
    },
  },
  {
    name: 'card-editor-busy',
    expectedText: 'Adding photo…',
    async open(page) {
      page.on('filechooser', () => undefined);
      await withLabel('Red ball', ['Take photo'])(page);
    },
  },
  {
    name: 'card-editor-photo',
    expectedText: 'Remove photo',
    async open(page) {
      await withLabel('Red ball')(page);
      await choosePhoto(page, await createJpegFile(800, 600));
    },
  },
  {
    name: 'card-editor-unreadable-photo',
    expectedText: "Couldn't read that photo",
    async open(page) {
      await withLabel('Red ball')(page);
      await choosePhoto(page, {
        name: 'photo.jpg',
        mimeType: 'image/jpeg',
        buffer: Buffer.from('text'),
      });
    },
  },
  {
    name: 'card-editor-denied',
    expectedText: 'Open Settings',
    open: withLabel('Grandma', ['Take photo'], 'scenario=sample&failures=camera'),
  },
  {
    name: 'card-editor-discard',
    isPrimary: true,
    expectedText: 'Discard your changes?',
    open: withLabel('Grandma', ['Back']),
  },
  {
    name: 'card-editor-delete',
    expectedText: 'Delete "Grandma"?',
    open: withSearch(['Manage Cards'], 'grandma', ['Edit Grandma', 'Delete card']),
  },
  {
    name: 'card-editor-seed-card',
    expectedText: 'Reset to original',
    async open(page) {
      await fromSettings(['Manage Cards', 'Edit Happy'])(page);
      await fillField(page, 'Label', 'Glad');
      await press(page, 'Save', 'Edit Glad');
    },
  },
  {
    name: 'card-editor-limit',
    expectedText: /You have 500/,
    open: fromSettings(['New card'], 'scenario=maxRecords'),
  },
  {
    name: 'symbol-picker',
    isPrimary: true,
    expectedText: 'Grandpa',
    open: withLabel('Puppy', ['Pick a symbol']),
  },
  {
    name: 'symbol-picker-search',
    expectedText: 'Fire Truck',
    open: withSearch(['New card', 'Pick a symbol'], 'truck'),
  },
  {
    name: 'symbol-picker-no-result',
    expectedText: 'No symbols found',
    open: withSearch(['New card', 'Pick a symbol'], 'xyzzy'),
  },
];
