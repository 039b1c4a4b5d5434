import type { Page } from '@playwright/test';

import { fillField, holdLock, openPreview, press } from '../support/preview';
import { fromBoard, fromSettings, simulateKeyboard, type ScreenState } from './screenState';

const WRONG_PIN = [...'1111'];

function fromPinGate(names: string[]) {
  return async (page: Page) => {
    await openPreview(page);
    await holdLock(page);
    await press(page, ...names);
  };
}

function withRecoveryAnswers(getAnswers: (product: number) => number[]) {
  return async (page: Page) => {
    await fromPinGate(['Forgot PIN?'])(page);
    const question = await page.getByText(/^\d\d × \d\d$/).innerText();
    const [first, second] = question.split(' × ').map(Number);
    for (const answer of getAnswers(first * second)) {
      await fillField(page, /^What is/, String(answer));
      await press(page, 'Continue');
    }
  };
}

export const SETUP_STATES: ScreenState[] = [
  { name: 'first-launch', isPrimary: true, expectedText: /Welcome/, open: fromBoard([], '') },
  {
    name: 'first-launch-mismatch',
    expectedText: /don't match/,
    async open(page) {
      await openPreview(page, '');
      await fillField(page, 'Set parent PIN', '1357');
      await fillField(page, 'Enter it again', '1358');
    },
  },
  {
    name: 'first-launch-keyboard-open',
    expectedText: 'Skip for now',
    async open(page) {
      await openPreview(page, '');
      await fillField(page, 'Set parent PIN', '1357');
      await fillField(page, 'Enter it again', '13');
      await simulateKeyboard(page);
    },
  },
  {
    name: 'first-launch-no-sound',
    expectedText: 'No sound?',
    async open(page) {
      await fromBoard(['Hello'], 'failures=speech')(page);
      await page.getByText('Speech unavailable').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'pin-gate',
    isPrimary: true,
    expectedText: 'Enter parent PIN',
    open: fromPinGate(['1', '2']),
  },
  { name: 'pin-gate-wrong', expectedText: /4 tries left/, open: fromPinGate(WRONG_PIN) },
  {
    name: 'pin-gate-locked',
    expectedText: /Try again in/,
    open: fromPinGate(Array(5).fill(WRONG_PIN).flat()),
  },
  {
    name: 'forgot-pin',
    isPrimary: true,
    expectedText: /A calculator is fine/,
    open: fromPinGate(['Forgot PIN?']),
  },
  { name: 'forgot-pin-wrong', expectedText: /Not quite/, open: withRecoveryAnswers(() => [1]) },
  {
    name: 'forgot-pin-locked',
    expectedText: /Try again in/,
    open: withRecoveryAnswers(() => [1, 1, 1]),
  },
  {
    name: 'forgot-pin-new-pin',
    expectedText: 'Choose a new PIN',
    open: withRecoveryAnswers((product) => [product]),
  },
  {
    name: 'settings',
    isPrimary: true,
    expectedText: '130 cards, 1 hidden',
    open: fromSettings([]),
  },
  {
    name: 'settings-end',
    isPrimary: true,
    expectedText: 'Privacy and credits',
    async open(page) {
      await fromSettings([])(page);
      await page.getByText('Privacy and credits').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-no-pin',
    expectedText: 'No PIN yet',
    async open(page) {
      await fromBoard(['Skip for now'], '')(page);
      await holdLock(page);
    },
  },
  {
    name: 'change-pin',
    isPrimary: true,
    expectedText: 'New PIN',
    open: fromSettings(['Change PIN']),
  },
  {
    name: 'voices',
    isPrimary: true,
    expectedText: 'English voice 1',
    open: fromSettings(['Voice']),
  },
  {
    name: 'voices-none',
    expectedText: 'No voices found',
    open: fromSettings(['Voice'], 'scenario=sample&failures=speech'),
  },
  {
    name: 'getting-started',
    isPrimary: true,
    expectedText: 'Keep it within reach',
    open: fromSettings(['Getting started']),
  },
  {
    name: 'privacy',
    isPrimary: true,
    expectedText: 'Nothing is collected',
    open: fromSettings(['Privacy and credits']),
  },
  {
    name: 'privacy-license',
    expectedText: /Permission is hereby granted/,
    open: fromSettings(['Privacy and credits', 'Fluent Emoji']),
  },
];
