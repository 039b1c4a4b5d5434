import type { Page } from '@playwright/test';

import { CARD_STATES } from './cardStates';
import { BOARD_STATES, TOOL_STATES } from './childStates';
import { PLANNING_STATES } from './planningStates';
import type { ScreenState } from './screenState';
import { SETUP_STATES } from './setupStates';

export const PARENT_STATES = [...SETUP_STATES, ...CARD_STATES, ...PLANNING_STATES];

/** Every screen and state. The screenshots and the offline and accessibility tests visit them. */
export const SCREEN_STATES = [...BOARD_STATES, ...TOOL_STATES, ...PARENT_STATES];

export async function openScreenState(page: Page, state: ScreenState) {
  await state.open(page);
  const expectedText = page.getByText(state.expectedText, { exact: true });
  await expectedText.filter({ visible: true }).first().waitFor({ timeout: 30_000 });
}
