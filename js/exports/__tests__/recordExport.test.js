import {screen} from '@testing-library/react-native';
import {PATIENT_ID} from '../../../test/fixtures';
import {pressButton} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {RecordExportSettings} from '../RecordExportSettings';

test('a patient shares their own record', async () => {
  const {device} = await renderScreen(RecordExportSettings, {role: 'patient'});

  await pressButton(/Export my record/);

  expect(device.controls.getState().sharedDownloads).toMatchObject([
    {url: expect.stringContaining(`/patients/${PATIENT_ID}/export`), mimeType: 'application/json'},
  ]);
});

test('a failed export says so', async () => {
  const {device} = await renderScreen(RecordExportSettings, {role: 'patient'});
  device.controls.failNextDownload(500);

  await pressButton(/Export my record/);

  expect(screen.getByText('Couldn’t export the record. Try again.')).toBeOnTheScreen();
});

test('a guardian is offered only the dependants whose care they may read', async () => {
  const dependants = [
    {patientId: 'leo', fullName: 'Leo Chen', canReadCare: true},
    {patientId: 'ava', fullName: 'Ava Chen', canReadCare: false},
  ];

  await renderScreen(RecordExportSettings, {role: 'patient', me: {member: {patientId: null}, dependants}});

  expect(screen.getAllByRole('button', {name: /Export/})).toHaveLength(1);
  expect(screen.getByText('Export Leo Chen’s record')).toBeOnTheScreen();
});
