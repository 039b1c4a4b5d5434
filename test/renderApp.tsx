import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, BackHandler, DeviceEventEmitter } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { App } from '../App';
import { USAGE_FLUSH_DELAY_MS } from '../app/persistence/usageLog';
import { advanceTime } from './clock';
import { createInstalledServices, getStoredEvents } from './storedData';

const CONTROL_ROLE = /^(button|radio|checkbox|switch)$/;

let appStateListeners = [];
let backListeners = [];

function captureListeners(emitter) {
  const listeners = [];
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.push(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  return listeners;
}

export async function launchApp(services = createInstalledServices()) {
  appStateListeners = captureListeners(AppState);
  backListeners = captureListeners(BackHandler);
  render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Ends the process without a flush, then launches on the same device. */
export async function restartApp(services) {
  screen.unmount();
  // `clearAllTimers` also resets the fake clock.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  services.storage.droppedKeys.clear();
  return launchApp(services);
}

/** A string must equal the accessible name, or the title of a row that also has a subtitle. */
export function queryControls(name) {
  const pattern =
    typeof name === 'string'
      ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(, (?!remove)|$)`)
      : name;
  return screen
    .queryAllByLabelText(pattern)
    .filter(({ props }) => CONTROL_ROLE.test(props.role ?? ''));
}

export function getControl(name) {
  const controls = queryControls(name);
  if (controls.length === 0) throw new Error(`No control has the accessible name ${name}.`);
  return controls[0];
}

export function getControlNames(pattern) {
  return queryControls(pattern).map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

function getEnclosingGesture(element) {
  let detector = element;
  while (detector.type !== GestureDetector) detector = detector.parent;
  return detector.props.gesture;
}

/** Completes the gesture that encloses `element`. `endEvent` holds fields such as `translationX`. */
export async function completeGesture(element, endEvent = {}) {
  act(() => fireGestureHandler(getEnclosingGesture(element), [{ state: State.END, ...endEvent }]));
  await advanceTime();
}

/** Fails the gesture before it activates, which `fireGestureHandler` cannot express. */
export function failGesture(element) {
  const { handlerTag } = getEnclosingGesture(element);
  const event = { handlerTag, oldState: State.BEGAN, state: State.FAILED };
  act(() => DeviceEventEmitter.emit('onGestureHandlerStateChange', event));
}

export async function press(...names) {
  for (const name of names) {
    const control = getControl(name);
    const usesGestureHandler = control.props.onAccessibilityTap !== undefined;
    if (usesGestureHandler) {
      await completeGesture(control);
    } else {
      fireEvent.press(control);
      await advanceTime();
    }
  }
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Completes the lock's hold gesture. */
export function holdLock() {
  return press('Parent settings');
}

/** Launches without a PIN, enters parent mode and presses `names`. */
export async function launchInParentMode(names = [], services = createInstalledServices()) {
  await launchApp(services);
  await holdLock();
  await press(...names);
  return services;
}

export async function setAppState(appState) {
  act(() => [...appStateListeners].forEach((listener) => listener(appState)));
  await advanceTime();
}

/** Returns `false` if no listener handled it, in which case Android finishes the Activity. */
export async function pressAndroidBack() {
  let isHandled = false;
  act(() => {
    isHandled = [...backListeners].reverse().some((listener) => listener());
  });
  await advanceTime();
  return isHandled;
}

/** Waits for the usage log's flush, and returns every stored event. */
export async function getLoggedEvents({ storage }) {
  await advanceTime(USAGE_FLUSH_DELAY_MS);
  return getStoredEvents(storage);
}

export function getBoardLabels() {
  const cells = within(screen.getByTestId('board-grid')).getAllByRole('button');
  return cells.map(({ props }) => props['aria-label']);
}

export function getImageUris(element) {
  return element
    .findAll(({ type, props }) => typeof type === 'string' && Array.isArray(props.source))
    .map(({ props }) => props.source[0]?.uri);
}
