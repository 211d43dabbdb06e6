import {act, screen} from '@testing-library/react-native';
import {buildList} from '../../../test/fixtures';
import {pressButton, pressControl} from '../../../test/interactions';
import {advanceTime, renderScreen} from '../../../test/render';
import {ApiError} from '../../../test/stubApi';
import {assignColumn} from '../ColumnMapping';
import {ImportErrorsScreen} from '../ImportErrorsScreen';
import {ImportPatientsScreen} from '../ImportPatientsScreen';
import {ImportProgressScreen, POLLING_INTERVAL_MS} from '../ImportProgressScreen';
import {InvitePatientsScreen} from '../InvitePatientsScreen';

const IMPORT_ID = '5d1c7a52-7d0e-4f0c-8f55-0c2f6f4f7a11';
const COLUMNS = {
  fullName: 0,
  firstName: null,
  middleName: null,
  lastName: null,
  dateOfBirth: 1,
  email: null,
  phone: null,
  otherPhone: null,
  deathDate: null,
  archived: null,
  status: null,
};
const COUNTS = {newCount: 2, duplicateCount: 0, invalidCount: 0};
const PREVIEW = {
  id: IMPORT_ID,
  fileName: 'patients.csv',
  rowCount: 2,
  ...COUNTS,
  columns: [
    {index: 0, letter: 'A', header: 'Name', example: 'Ann Lee'},
    {index: 1, letter: 'B', header: 'DOB', example: '02/01/2010'},
  ],
  options: {columns: COLUMNS, dateOrder: null, century: null},
  missingFields: [],
  dateOrder: null,
  orderExample: null,
  centuryExample: null,
  nameExample: null,
  isComplete: true,
  firstRows: [],
  firstErrors: [],
  errorCount: 0,
};
const ORDER_EXAMPLE = {rowNumber: 2, text: '02/01/2010', dayFirst: '2010-01-02', monthFirst: '2010-02-01'};
const RUNNING_IMPORT = {
  id: IMPORT_ID,
  fileName: 'patients.csv',
  status: 'running',
  progress: 0.5,
  createdAt: '2027-01-14T15:00:00Z',
  ...COUNTS,
};

async function uploadFile(stubs) {
  const context = await renderScreen(ImportPatientsScreen, {
    role: 'admin',
    routeNames: ['ImportProgress'],
    stubs: {listImports: buildList([]), createImport: PREVIEW, ...stubs},
  });
  context.device.controls.queuePickedFile({name: 'patients.csv', type: 'text/csv', text: 'Name,DOB'});
  await pressButton('Choose a file');
  return context;
}

test('a refused file shows the reason', async () => {
  await uploadFile({createImport: new ApiError(413, 'too_large', 'That file has more than 100,000 rows.')});

  expect(screen.getByText('That file has more than 100,000 rows.')).toBeOnTheScreen();
});

test('an ambiguous date order is answered before the import can start', async () => {
  const {api, navigation} = await uploadFile({
    createImport: {...PREVIEW, orderExample: ORDER_EXAMPLE, isComplete: false},
    setImportOptions: ({body}) => ({...PREVIEW, orderExample: ORDER_EXAMPLE, options: body, dateOrder: body.dateOrder}),
    confirmImport: RUNNING_IMPORT,
  });
  expect(screen.getByRole('button', {name: 'Choose the dates first'})).toBeDisabled();

  await pressControl('radio', /Day first/);
  await pressButton('Import 2 patients');

  expect(api.getRequests('confirmImport')).toMatchObject([{body: {dateOrder: 'day_first'}}]);
  expect(navigation.getCurrentRoute().name).toBe('ImportProgress');
});

test('an ambiguous spelling is answered before the import can start', async () => {
  const readings = [
    {codePage: 'cp1252', text: 'Ewa Kamiñska'},
    {codePage: 'cp1250', text: 'Ewa Kamińska'},
  ];
  const nameExample = {rowNumber: 2, readings};
  const {api} = await uploadFile({
    createImport: {...PREVIEW, nameExample, isComplete: false},
    setImportOptions: ({body}) => ({...PREVIEW, nameExample, options: body}),
    confirmImport: RUNNING_IMPORT,
  });
  expect(screen.getByRole('button', {name: 'Choose the spelling first'})).toBeDisabled();

  await pressControl('radio', /Kamińska/);
  await pressButton('Import 2 patients');

  expect(api.getRequests('confirmImport')).toMatchObject([{body: {codePage: 'cp1250'}}]);
});

test('the answers and columns cannot be changed offline', async () => {
  const {device} = await uploadFile({createImport: {...PREVIEW, orderExample: ORDER_EXAMPLE, isComplete: false}});

  act(() => device.controls.setOnline(false));
  await advanceTime();

  expect(screen.getByRole('radio', {name: /Day first/})).toBeDisabled();
  expect(screen.getByRole('button', {name: /^Date of birth/})).toBeDisabled();
});

test('going back asks, then deletes the upload', async () => {
  const {api} = await uploadFile({discardImport: null});

  await pressButton('Back');
  await pressButton('Discard');

  expect(api.getRequests('discardImport')).toHaveLength(1);
  expect(screen.getByRole('button', {name: 'Choose a file'})).toBeOnTheScreen();
});

test('an empty error list does not say that rows are left out', async () => {
  await renderScreen(ImportErrorsScreen, {
    role: 'admin',
    params: {importId: IMPORT_ID},
    stubs: {listImportErrors: buildList([])},
  });

  expect(screen.getByText('No errors')).toBeOnTheScreen();
  expect(screen.queryByText(/These rows are left out/)).not.toBeOnTheScreen();
});

test('a name part replaces the full name', () => {
  expect(assignColumn(COLUMNS, 'lastName', 2)).toEqual({...COLUMNS, fullName: null, lastName: 2});
});

test('a column leaves the field that had it', () => {
  expect(assignColumn(COLUMNS, 'deathDate', 1)).toEqual({...COLUMNS, dateOfBirth: null, deathDate: 1});
});

test('progress is polled until the import ends', async () => {
  const {api} = await renderScreen(ImportProgressScreen, {
    role: 'admin',
    params: {importId: IMPORT_ID},
    stubs: {getImport: RUNNING_IMPORT},
  });
  expect(screen.getByText('50%')).toBeOnTheScreen();

  api.stub({getImport: {...RUNNING_IMPORT, status: 'completed', progress: 1}});
  await advanceTime(2 * POLLING_INTERVAL_MS);
  const requestCount = api.getRequests('getImport').length;
  await advanceTime(5 * POLLING_INTERVAL_MS);

  expect(screen.getByText('2 patients added')).toBeOnTheScreen();
  expect(api.getRequests('getImport')).toHaveLength(requestCount);
});

test('invites are sent only after the reminder about existing bookings', async () => {
  const summary = {
    uninvitedCount: 3,
    waitingCount: 0,
    sentCount: 0,
    openCodeCount: 0,
    dailyLimit: 2,
    remainingTodayCount: 2,
  };
  const {api} = await renderScreen(InvitePatientsScreen, {
    role: 'admin',
    stubs: {getInvitationSummary: summary, sendInvitations: null},
  });
  expect(screen.getByRole('button', {name: 'Email 3 invites'})).toBeDisabled();
  expect(screen.getByText(/can send 2 emails a day/)).toBeOnTheScreen();

  await pressControl('checkbox', 'Our bookings are in Fovea');
  await pressButton('Email 3 invites');

  expect(api.getRequests('sendInvitations')).toHaveLength(1);
});
