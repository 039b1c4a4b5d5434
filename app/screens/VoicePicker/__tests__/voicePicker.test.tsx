import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../../../test/clock';
import { getControl, getControlNames, launchInParentMode, press } from '../../../../test/renderApp';
import { createInstalledServices } from '../../../../test/storedData';
import { ENGINE_INITIALIZATION_TIMEOUT_MS } from '../../../services/speechController';

async function openVoicePicker(voices) {
  const services = createInstalledServices();
  if (voices) services.speech.voices = voices;
  return launchInParentMode(['Voice'], services);
}

test('voices are grouped by language, English first', async () => {
  await openVoicePicker([
    { id: 'a', name: 'Amélie', language: 'fr-CA' },
    { id: 'm', name: 'Majed', language: 'ar-001' },
    { id: 'd', name: 'Daniel', language: 'en-GB' },
  ]);
  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings).toEqual(['Voice', 'English', 'Arabic', 'French']);
});

test('Android identifiers get readable names, without network voices', async () => {
  const ids = ['en-us-x-tpf-local', 'en-us-x-sfg-network', 'en-us-x-sfg-local'];
  await openVoicePicker(ids.map((id) => ({ id, name: id, language: 'en-US' })));
  expect(getControlNames(/United States/)).toEqual([
    'English voice 1, United States',
    'English voice 2, United States',
  ]);
});

test('a voice plays a sample when it is chosen', async () => {
  const { speech } = await openVoicePicker();
  await press('Daniel');
  expect(speech.utterances).toMatchObject([{ voiceId: 'voice.daniel' }]);
});

test('Parent Settings names the chosen voice', async () => {
  await openVoicePicker();
  await press('Daniel', 'Back');
  expect(getControlNames('Voice')).toEqual(['Voice, Daniel']);
});

test('an empty voice list gives advice', async () => {
  await openVoicePicker([]);
  expect(screen.getByText(/a voice, open Settings/)).toBeVisible();
});

test('a voice list that never arrives changes from loading to advice', async () => {
  await openVoicePicker(new Promise(() => undefined));
  expect(screen.getByLabelText('Looking for voices')).toBeVisible();

  await advanceTime(ENGINE_INITIALIZATION_TIMEOUT_MS);
  expect(screen.getByText('No voices found')).toBeVisible();
});

test('"Look again" finds a newly installed voice', async () => {
  const { speech } = await openVoicePicker([]);
  speech.voices = [{ id: 'd', name: 'Daniel', language: 'en-GB' }];
  await press('Look again');
  expect(getControl('Daniel')).toBeVisible();
});
