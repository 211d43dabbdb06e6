import {act, screen} from '@testing-library/react-native';
import {buildList} from '../../../test/fixtures';
import {pressButton} from '../../../test/interactions';
import {advanceTime, renderApp} from '../../../test/render';
import {ApiError} from '../../../test/stubApi';
import {PrescriptionList} from '../PrescriptionList';
import {PrescriptionScreen} from '../PrescriptionScreen';
import {buildPrescription} from './fixtures';

const ListScreen = () => <PrescriptionList patientId="patient-1" />;

function renderList(stubs) {
  const screens = [
    {name: 'List', component: ListScreen, roles: ['patient']},
    {name: 'Prescription', component: PrescriptionScreen, roles: ['patient']},
  ];
  return renderApp({features: [{screens}], stubs: {listPrescriptions: buildList([buildPrescription()]), ...stubs}});
}

test('offline, a prescription that was never opened is read from the cached list', async () => {
  const {device} = await renderList();
  act(() => device.controls.setOnline(false));

  await pressButton('Details');
  await advanceTime();

  expect(screen.getByText('Prescriber’s license number')).toBeOnTheScreen();
});

test('a prescription that the server refuses is not read from the cached list', async () => {
  await renderList({getPrescription: new ApiError(404, 'not_found', 'This is no longer available.')});

  await pressButton('Details');
  await advanceTime();

  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
  expect(screen.queryByText('Prescriber’s license number')).toBeNull();
});
