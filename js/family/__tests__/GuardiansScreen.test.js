import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {pressButton} from '../../../test/interactions';
import {buildRecord} from '../../../test/recordFixtures';
import {advanceTime, renderScreen} from '../../../test/render';
import {GuardiansScreen} from '../GuardiansScreen';

const {patient} = buildRecord();
const LINK = {
  id: 'link',
  patientId: patient.id,
  patientName: patient.fullName,
  guardianName: 'Anne Moreau',
  guardianEmail: 'anne@example.com',
  canReadCare: false,
  endsOn: '2036-05-12',
  hasEnded: false,
  canRenew: false,
  sharesEmail: false,
};

function renderGuardians(linkFields) {
  const stubs = {getPatientRecord: buildRecord({guardianships: [{...LINK, ...linkFields}]})};
  return renderScreen(GuardiansScreen, {role: 'optometrist', params: {patientId: patient.id}, stubs});
}

test('care is shared only after a confirmation', async () => {
  const {api} = await renderGuardians();
  fireEvent.press(screen.getByRole('switch', {name: /Can read care/}));
  await advanceTime();
  expect(api.getRequests('setCareAccess')).toEqual([]);
  await pressButton('Share care');
  expect(api.getRequests('setCareAccess')).toMatchObject([{body: {canReadCare: true}}]);
});

test('an ended link can be renewed', async () => {
  const {api} = await renderGuardians({hasEnded: true, canRenew: true});
  await pressButton('Renew access');
  await pressButton('Renew');
  expect(api.getRequests('renewGuardianship')).toMatchObject([{params: {guardianshipId: 'link'}}]);
});

test('staff call a guardian', async () => {
  const {device} = await renderGuardians({guardianPhone: '+12075550177'});

  await pressButton('Call Anne Moreau');

  expect(device.controls.getState().dialedNumbers).toEqual(['+12075550177']);
});

test('revoking warns that the guardian’s address leaves the record', async () => {
  await renderGuardians({sharesEmail: true});
  await pressButton('Revoke access');
  expect(screen.getByText(/email address on this record is theirs/)).toBeOnTheScreen();
});

describe('the avatar', () => {
  const initialWindow = Dimensions.get('window');
  afterEach(() => act(() => Dimensions.set({window: initialWindow})));

  test.each([
    [1, 1],
    [2, 0],
  ])('at font scale %i is rendered %i times', async (fontScale, expectedCount) => {
    Dimensions.set({window: {...initialWindow, fontScale}});
    await renderGuardians();

    expect(screen.queryAllByText('AM', {includeHiddenElements: true})).toHaveLength(expectedCount);
  });
});
