import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../../../test/clock';
import {
  holdLock,
  launchApp,
  press,
  restartApp,
  setAppState,
  typeText,
} from '../../../../test/renderApp';
import { createCustomCard, createInstalledServices } from '../../../../test/storedData';

const ANSWER_LABEL = /^What is/;

async function openQuestion() {
  const customCards = [createCustomCard('Grandma')];
  const services = await launchApp(createInstalledServices({ pin: '4071', customCards }));
  await holdLock();
  await press('Forgot PIN?');
  return services;
}

function getFactors() {
  return screen.getByLabelText(ANSWER_LABEL).props['aria-label'].match(/\d+/g).map(Number);
}

async function submitAnswers(...answers) {
  for (const answer of answers) {
    await typeText(ANSWER_LABEL, answer);
    await press('Continue');
  }
}

async function solveQuestion() {
  const [firstFactor, secondFactor] = getFactors();
  await submitAnswers(` ${(firstFactor * secondFactor).toLocaleString('en-US')} `);
}

async function resetPin(pin) {
  await solveQuestion();
  await typeText('New PIN', pin);
  await typeText('Enter it again', pin);
  await press('Save PIN');
}

test('the correct answer sets a new PIN', async () => {
  await openQuestion();
  await resetPin('8215');
  await press('Exit parent mode');
  await holdLock();
  await press(...'8215');
  expect(screen.getByText('Parent Settings')).toBeVisible();
});

test('resetting the PIN keeps the cards', async () => {
  await openQuestion();
  await resetPin('8215');
  expect(screen.getByText('130 cards')).toBeVisible();
});

test('a wrong answer brings a new question', async () => {
  await openQuestion();
  const firstFactors = getFactors();
  await submitAnswers('1');
  expect(getFactors()).not.toEqual(firstFactors);
});

test('a blank answer does not use a try', async () => {
  await openQuestion();
  await submitAnswers('', '1');
  expect(screen.getByText(/2 tries left/)).toBeVisible();
});

test('3 wrong answers lock the question, across a restart', async () => {
  const services = await openQuestion();
  await submitAnswers('1', '1', '1');
  await restartApp(services);
  await holdLock();
  await press('Forgot PIN?');

  expect(screen.getByText('Try again in 60 seconds')).toBeVisible();
  expect(screen.queryByLabelText(ANSWER_LABEL)).toBeNull();
});

test.each([
  ['5 minutes', () => advanceTime(5 * 60_000)],
  ['backgrounding', () => setAppState('background')],
])('a solved question expires after %s', async (_description, interrupt) => {
  await openQuestion();
  await solveQuestion();
  await interrupt();
  expect(screen.getByLabelText(ANSWER_LABEL)).toBeVisible();
});
