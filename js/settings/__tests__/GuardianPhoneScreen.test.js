import {screen} from '@testing-library/react-native';
import {buildMe} from '../../../test/fixtures';
import {pressButton, pressControl, typeText} from '../../../test/interactions';
import {renderApp} from '../../../test/render';

test('a guardian without a record saves their phone from Settings', async () => {
  const me = {member: {patientId: null}};
  const {api, navigation} = await renderApp({me, stubs: {updatePreferences: buildMe('patient', me)}});
  await pressControl('tab', 'Settings');
  await pressButton('Contact details');
  await typeText('Your phone', '(207) 555-0177');

  await pressButton('Save details');

  expect(api.getRequests('updatePreferences')).toMatchObject([{body: {guardianPhone: '2075550177'}}]);
  expect(navigation.getCurrentRoute().name).toBe('SettingsTab');
});

test('shows the saved phone in groups', async () => {
  await renderApp({me: {member: {patientId: null, guardianPhone: '+12075550177'}}});
  await pressControl('tab', 'Settings');

  await pressButton('Contact details');

  expect(screen.getByDisplayValue('+1 207 555 0177')).toBeOnTheScreen();
});
