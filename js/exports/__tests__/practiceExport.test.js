import {act, screen} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {advanceTime, emitLiveChange, renderScreen} from '../../../test/render';
import {ApiError} from '../../../test/stubApi';
import {PracticeExportScreen} from '../PracticeExportScreen';

const BUILDING_EXPORT = {
  id: '7b0e6f0c-58a1-4d0b-9d55-0c1c3f6f2a10',
  status: 'building',
  sizeBytes: null,
  createdAt: '2027-01-15T02:00:00Z',
  expiresAt: '2027-01-16T02:00:00Z',
};
const READY_EXPORT = {...BUILDING_EXPORT, status: 'ready', sizeBytes: 2_440_000};

function renderExportScreen(practiceExport) {
  return renderScreen(PracticeExportScreen, {role: 'admin', stubs: {getLatestExport: {export: practiceExport}}});
}

test('a requested export shows as being prepared and cannot be requested twice', async () => {
  const {api} = await renderExportScreen(null);
  api.stub({requestExport: BUILDING_EXPORT, getLatestExport: {export: BUILDING_EXPORT}});

  await pressButton('Create export');

  expect(screen.getByText('Preparing your export')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Create export'})).toBeDisabled();
});

test('polling finds the finished export and then stops', async () => {
  const {api} = await renderExportScreen(BUILDING_EXPORT);
  api.stub({getLatestExport: {export: READY_EXPORT}});

  await advanceTime(4000);
  const requestCount = api.getRequests('getLatestExport').length;
  await advanceTime(10000);

  expect(screen.getByText(/Zip file, 2\.4 MB/)).toBeOnTheScreen();
  expect(api.getRequests('getLatestExport')).toHaveLength(requestCount);
});

test('the download is authenticated and named with the date in the practice time zone', async () => {
  const {device} = await renderExportScreen(READY_EXPORT);

  await pressButton('Save or share');

  expect(device.controls.getState().sharedDownloads).toMatchObject([
    {
      url: expect.stringContaining(`/exports/${READY_EXPORT.id}/file`),
      headers: {Authorization: expect.stringMatching(/^Bearer /)},
      fileName: expect.stringMatching(/ 2027-01-14\.zip$/),
    },
  ]);
});

test('downloading an expired export says so and offers a new one', async () => {
  const {api, device} = await renderExportScreen(READY_EXPORT);
  api.stub({getLatestExport: {export: null}});
  device.controls.failNextDownload(404);

  await pressButton('Save or share');

  expect(screen.getByText('This export is no longer available. Create a new one.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Create export'})).toBeEnabled();
});

test('a withdrawn export is no longer offered', async () => {
  const {api} = await renderExportScreen(READY_EXPORT);
  api.stub({getLatestExport: {export: {...BUILDING_EXPORT, status: 'withdrawn'}}});

  await emitLiveChange(['exports']);

  expect(screen.getByText('Your export was removed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Save or share'})).toBeNull();
});

test('a refused request shows the reason', async () => {
  const {api} = await renderExportScreen(null);
  api.stub({requestExport: new ApiError(429, 'rate_limited', 'Too many tries. Try again in 5 hours.')});

  await pressButton('Create export');

  expect(screen.getByText('Too many tries. Try again in 5 hours.')).toBeOnTheScreen();
});

test('the download is disabled offline', async () => {
  const {device} = await renderExportScreen(READY_EXPORT);

  await act(() => device.controls.setOnline(false));

  expect(screen.getByRole('button', {name: 'Save or share'})).toBeDisabled();
});
