import { render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { AppState, Text } from 'react-native';

import { withReloadOnRemount } from '../withReloadOnRemount';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

function Root(): ReactElement {
  return <Text>Home Board</Text>;
}

function mountRoot({ mountCount, isDebug }: { mountCount: number; isDebug: boolean }): void {
  const devFlag = jest.replaceProperty(globalThis as { __DEV__?: boolean }, '__DEV__', isDebug);
  const WrappedRoot = withReloadOnRemount(Root);
  devFlag.restore();

  for (let mountIndex = 1; mountIndex < mountCount; mountIndex++) {
    render(<WrappedRoot />).unmount();
  }
  render(<WrappedRoot />);
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

test('renders the root on the first mount', () => {
  mountRoot({ mountCount: 1, isDebug: false });

  expect(screen.queryByText('Home Board')).not.toBeNull();
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('reloads instead of rendering the root on the second mount', () => {
  mountRoot({ mountCount: 2, isDebug: false });

  expect(screen.queryByText('Home Board')).toBeNull();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('defers the reload until the app is active', () => {
  AppState.currentState = 'background';
  mountRoot({ mountCount: 2, isDebug: false });
  expect(reloadAppAsync).not.toHaveBeenCalled();

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('does not reload a debug build', () => {
  mountRoot({ mountCount: 2, isDebug: true });

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
