import type { Page } from '@playwright/test';

import { getControl } from './preview';

interface TouchPoint {
  x: number;
  y: number;
  id?: number;
}

export async function getCenter(page: Page, name: string | RegExp): Promise<TouchPoint> {
  const control = getControl(page, name);
  await control.scrollIntoViewIfNeeded();
  const box = await control.boundingBox();
  if (!box) throw new Error(`Control "${name}" has no bounding box.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Low-level touch input. `start` and `move` take every active point; `end` takes those lifted. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  const dispatch = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: TouchPoint[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    start: (...points: TouchPoint[]) => dispatch('touchStart', points),
    end: (...points: TouchPoint[]) => dispatch('touchEnd', points),
    async drag({ x, y }: TouchPoint, distanceX: number) {
      for (let step = 1; step <= 10; step += 1) {
        await dispatch('touchMove', [{ x: x + (distanceX * step) / 10, y }]);
      }
    },
  };
}
