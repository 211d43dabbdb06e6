import {screen} from '@testing-library/react-native';
import {buildList} from '../../../test/fixtures';
import {pressButton} from '../../../test/interactions';
import {advanceTime, renderScreen} from '../../../test/render';
import {AppointmentSheet} from '../AppointmentSheet';
import {buildVisit, LINDQVIST, NOW, OKAFOR} from './fixtures';

const CHECKED_IN = {status: 'checked_in', nextStatuses: ['completed']};
const PHONE = '+12075550123';

const queryButton = (name) => screen.queryByRole('button', {name});

async function renderSheet(visitFields, stubs) {
  const SheetScreen = () => <AppointmentSheet appointment={buildVisit(visitFields)} onClose={jest.fn()} />;
  const app = await renderScreen(SheetScreen, {role: 'admin', routeNames: ['ExamDetails'], stubs});
  await advanceTime();
  return app;
}

beforeEach(() => jest.setSystemTime(NOW));

test.each([
  ['is late', {canConfirm: false}],
  ['has not read about a cancellation', {status: 'cancelled', nextStatuses: [], noticeStatus: 'unread'}],
])('staff call a patient who %s', async (_, visitFields) => {
  const {device} = await renderSheet({...visitFields, patientPhone: PHONE});

  await pressButton('Call Maya Chen');

  expect(device.controls.getState().dialedNumbers).toEqual([PHONE]);
});

test('staff call the guardian of a patient without a phone', async () => {
  const {device} = await renderSheet({canConfirm: true, guardianContact: {name: 'Li Chen', phone: PHONE}});

  await pressButton('Call Li Chen');

  expect(device.controls.getState().dialedNumbers).toEqual([PHONE]);
});

test('an unread change is no reason to call a patient who has arrived', async () => {
  await renderSheet({...CHECKED_IN, noticeStatus: 'unread'});

  expect(screen.queryByText(/Consider calling/)).toBeNull();
});

test('a visit that has an exam opens it instead of starting another', async () => {
  const {navigation} = await renderSheet(CHECKED_IN, {
    listExams: buildList([{id: 'exam-1', appointmentId: 'visit-1'}]),
  });
  expect(queryButton('New exam')).toBeNull();

  await pressButton('Open exam');

  expect(navigation.getCurrentRoute().params).toEqual({examId: 'exam-1'});
});

test.each([
  ['belongs to another visit', {appointmentId: 'visit-2'}],
  ['was entered in error', {appointmentId: 'visit-1', enteredInErrorAt: NOW.toISOString()}],
])('a new exam is offered if the last one %s', async (_, examFields) => {
  await renderSheet(CHECKED_IN, {listExams: buildList([{id: 'exam-1', ...examFields}])});

  expect(queryButton('New exam')).toBeOnTheScreen();
});

test('the only active optometrist’s visit cannot be reassigned', async () => {
  await renderSheet({}, {listOptometrists: buildList([OKAFOR, {...LINDQVIST, active: false}])});

  expect(['Move', 'Reassign'].filter(queryButton)).toEqual(['Move']);
});
