import {act, screen} from '@testing-library/react-native';
import {buildList, PATIENT_ID} from '../../../test/fixtures';
import {pressButton, pressControl, typeText} from '../../../test/interactions';
import {buildExam, buildRecordStubs} from '../../../test/recordFixtures';
import {renderScreen} from '../../../test/render';
import {createTimeoutError} from '../../../test/stubApi';
import {MyAppointmentsScreen} from '../../appointments/MyAppointmentsScreen';
import {ExamFormScreen} from '../../exams/ExamFormScreen';
import {buildVisit} from '../../schedule/__tests__/fixtures';
import {AppointmentSheet} from '../../schedule/AppointmentSheet';
import {getDueDate} from '../nextExam';
import {NextExamRow} from '../NextExamRow';
import {RecallsScreen} from '../RecallsScreen';

const RECALL = {
  id: 'recall-1',
  dueDate: '2027-03-30',
  planId: null,
  optometristId: 'okafor',
  notifiedAt: '2027-03-01T02:00:00Z',
  patientId: PATIENT_ID,
  patientName: 'Maya Chen',
  patientPhone: '+12075550123',
};
const SCHEDULED_EXAM = {dueDate: '2027-10-06', state: 'scheduled', needsDate: false};

beforeEach(() => jest.setSystemTime(new Date('2027-03-17T16:00:00Z')));

test('12 months after a leap day is the last day of February', () => {
  expect(getDueDate({recallInterval: 'oneYear'}, '2028-02-29')).toBe('2029-02-28');
});

describe('the exam form', () => {
  test.each([
    [null, '2028-03-17'],
    ['24 months', '2029-03-17'],
    ['Other date', '2027-09-17'],
    ['No recall', null],
  ])('with the choice %s saves the next exam date %s', async (choice, expectedDate) => {
    const {api} = await renderScreen(ExamFormScreen, {
      role: 'optometrist',
      params: {patientId: PATIENT_ID},
      routeNames: ['ExamDetails'],
      stubs: {...buildRecordStubs(), createExam: buildExam()},
    });
    await typeText('Notes', 'Routine');

    if (choice) {
      await pressControl('radio', choice);
    }
    await pressButton('Save exam');

    expect(api.getRequests('createExam')).toMatchObject([{body: {nextExamDate: expectedDate}}]);
  });
});

describe('completing a visit', () => {
  const visit = buildVisit({status: 'checked_in', nextStatuses: ['completed']});

  async function completeVisit(nextExam) {
    const onClose = jest.fn();
    const {api} = await renderScreen(() => <AppointmentSheet appointment={visit} onClose={onClose} />, {
      role: 'admin',
      stubs: {getNextExam: nextExam, updateAppointment: visit, setNextExam: SCHEDULED_EXAM},
    });
    await pressButton('Complete');
    await pressButton('Complete visit');
    return {api, onClose};
  }

  test('proposes the next exam if the patient has none', async () => {
    const {api} = await completeVisit({dueDate: null, state: 'none', needsDate: true});

    await pressButton('Save recall');

    expect(api.getRequests('setNextExam')).toMatchObject([{body: {dueDate: '2028-03-17', appointmentId: visit.id}}]);
  });

  test('proposes nothing if the next exam is set', async () => {
    const {onClose} = await completeVisit(SCHEDULED_EXAM);

    expect(onClose).toHaveBeenCalled();
    expect(screen.queryByText('Next exam')).toBeNull();
  });
});

describe('the record', () => {
  async function openNextExam(stubs) {
    const result = await renderScreen(() => <NextExamRow patient={{id: PATIENT_ID, fullName: 'Maya Chen'}} />, {
      role: 'admin',
      stubs: {getNextExam: SCHEDULED_EXAM, setNextExam: SCHEDULED_EXAM, ...stubs},
    });
    await pressButton(/Next exam/);
    return result;
  }

  test('saving without a change keeps the date', async () => {
    const {api} = await openNextExam();

    await pressButton('Save recall');

    expect(api.getRequests('setNextExam')).toMatchObject([{body: {dueDate: '2027-10-06'}}]);
  });

  test('a failed save keeps the choice', async () => {
    await openNextExam({setNextExam: createTimeoutError});
    await pressControl('radio', '24 months');

    await pressButton('Save recall');

    expect(screen.getByRole('radio', {name: '24 months'})).toBeChecked();
  });
});

describe('the list', () => {
  function renderRecalls() {
    return renderScreen(RecallsScreen, {
      role: 'optometrist',
      routeNames: ['StaffBooking'],
      stubs: {listRecalls: ({query}) => buildList(String(query.overdue) === 'true' ? [] : [RECALL]), dismissRecall: {}},
    });
  }

  test('dates the notice in the practice time zone', async () => {
    await renderRecalls();

    expect(screen.getByText('Notified Feb 28')).toBeOnTheScreen();
  });

  test('has its own empty state for overdue patients', async () => {
    await renderRecalls();

    await pressControl('tab', 'Overdue');

    expect(screen.getByText('Nobody is overdue')).toBeOnTheScreen();
  });

  test('calls a patient, also offline', async () => {
    const {device} = await renderRecalls();
    act(() => device.controls.setOnline(false));

    await pressButton('Call Maya Chen');

    expect(device.controls.getState().dialedNumbers).toEqual([RECALL.patientPhone]);
  });

  test('books on the due date with the same optometrist', async () => {
    const {navigation} = await renderRecalls();
    await pressButton(/Exam due Mar 30/);

    await pressButton('Book a visit');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'StaffBooking',
      params: {patientId: PATIENT_ID, optometristId: 'okafor', date: '2027-03-30'},
    });
  });

  test('dismisses a recall after a question', async () => {
    const {api} = await renderRecalls();
    await pressButton(/Exam due Mar 30/);

    await pressButton('Dismiss recall');
    await pressButton('Yes, dismiss it');

    expect(api.getRequests('dismissRecall')).toMatchObject([{params: {recallId: RECALL.id}}]);
  });
});

describe('My appointments', () => {
  test.each([
    ['2027-03-30', {fromDate: '2027-03-30'}],
    ['2027-01-05', undefined],
  ])('a visit due on %s opens Book with %j', async (dueDate, expectedParams) => {
    const {navigation} = await renderScreen(MyAppointmentsScreen, {
      role: 'patient',
      routeNames: ['Book'],
      stubs: {listAppointments: buildList([]), getDueVisit: {dueDate}},
    });

    await pressButton('Find a time');

    const {name, params} = navigation.getCurrentRoute();
    expect({name, params}).toEqual({name: 'Book', params: expectedParams});
  });
});
