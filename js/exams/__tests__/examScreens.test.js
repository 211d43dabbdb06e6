import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions, StyleSheet} from 'react-native';
import {pressButton, typeText} from '../../../test/interactions';
import {buildExam, buildRecordStubs} from '../../../test/recordFixtures';
import {advanceTime, renderScreen} from '../../../test/render';
import {ApiError, createTimeoutError} from '../../../test/stubApi';
import {buildVisit} from '../../schedule/__tests__/fixtures';
import {ExamCorrectionScreen} from '../ExamCorrectionScreen';
import {ExamDetailsScreen} from '../ExamDetailsScreen';
import {ExamFormScreen} from '../ExamFormScreen';

const initialWindow = Dimensions.get('window');

afterEach(() => act(() => Dimensions.set({window: initialWindow})));

function renderExamForm(recordFields) {
  return renderScreen(ExamFormScreen, {
    role: 'optometrist',
    params: {patientId: 'patient-maya', appointmentId: 'visit-1'},
    routeNames: ['ExamDetails'],
    stubs: {...buildRecordStubs(recordFields), createExam: buildExam()},
  });
}

function renderWithExam(component, exam, role = 'optometrist') {
  return renderScreen(component, {
    role,
    params: {examId: exam.id},
    routeNames: ['IssuePrescription'],
    stubs: {getExam: exam, markExamInError: exam},
  });
}

async function pressTiles(...names) {
  for (const name of names) {
    fireEvent.press(screen.queryByRole('radio', {name}) ?? screen.getByRole('button', {name}));
    await advanceTime();
  }
}

async function saveExam(api) {
  await pressButton('Save exam');
  return api.getRequests('createExam').at(-1)?.body;
}

describe('exam entry', () => {
  test('a refraction is entered with tiles alone', async () => {
    const {api, navigation} = await renderExamForm();

    await pressTiles(/^Right sphere/, 'Plano', 'Next: cylinder', '.75', 'Next: axis', '5', 'Next: acuity');
    await pressTiles('20/30', '−2', 'Done');

    expect(await saveExam(api)).toMatchObject({
      patientId: 'patient-maya',
      appointmentId: 'visit-1',
      od: {sphere: 0, cylinder: -0.75, axis: 5, acuity: '20/30-2'},
      os: {sphere: null},
    });
    expect(navigation.getCurrentRoute().name).toBe('ExamDetails');
  });

  test('a plus cylinder is shown and saved in minus form', async () => {
    const {api} = await renderExamForm();

    await pressTiles(/^Right sphere/, 'Plus', '1', 'Next: cylinder', 'Plus', '2', 'Next: axis', '090', 'Done');

    expect(screen.getByText('Saved in minus form: +3.00 −2.00 × 180')).toBeOnTheScreen();
    expect((await saveExam(api)).od).toMatchObject({sphere: 3, cylinder: -2, axis: 180});
  });

  test('an axis of 181 is refused with the allowed range', async () => {
    const {api} = await renderExamForm({latestRefraction: buildExam()});

    await pressTiles('Start from last exam', /^Right axis/, '1', '8', '1', 'Done');

    expect(await saveExam(api)).toBeUndefined();
    expect(screen.getByText('Right axis: Enter an axis from 0 to 180')).toBeOnTheScreen();
  });

  test('a digit that was cleared is not part of the next value', async () => {
    const {api} = await renderExamForm();

    await pressTiles(/^Left pressure/, '1', 'Clear', '2', '4', 'Done');

    expect((await saveExam(api)).iopOs).toBe(24);
  });

  test('starting from the last exam copies neither acuity nor pressure', async () => {
    const {api} = await renderExamForm({latestRefraction: buildExam({iopOd: 19})});

    await pressButton('Start from last exam');

    expect(await saveExam(api)).toMatchObject({od: {sphere: -2.25, axis: 175, acuity: null}, iopOd: null});
  });

  test('copying right to left asks before it replaces entered values', async () => {
    const {api} = await renderExamForm({latestRefraction: buildExam()});

    await pressTiles('Start from last exam', 'Copy right to left', 'Replace');

    expect((await saveExam(api)).os).toMatchObject({sphere: -2.25, cylinder: -0.75, axis: 175});
  });

  test('a cylinder of 0 removes the axis', async () => {
    const {api} = await renderExamForm({latestRefraction: buildExam()});

    await pressTiles('Start from last exam', /^Right cylinder/, 'DS', 'Done');

    expect((await saveExam(api)).od).toMatchObject({cylinder: 0, axis: null});
  });

  test('the whole-dioptre tiles wrap at five columns on a 320-point screen', async () => {
    Dimensions.set({window: {...initialWindow, width: 320, fontScale: 1}});
    await renderExamForm();
    await pressButton(/^Right sphere/);

    const grid = screen.getByLabelText('Whole dioptres');
    const [firstCell] = grid.findAll(({type, props}) => type === 'View' && StyleSheet.flatten(props.style)?.width);
    expect(firstCell).toHaveStyle({width: '20%'});
  });

  test('a retry after a timeout sends the same id and values', async () => {
    const {api} = await renderExamForm();
    api.stub({createExam: createTimeoutError});
    await typeText('Notes', 'Discs 0.3');

    const firstBody = await saveExam(api);
    await saveExam(api);

    expect(api.getRequests('createExam').map(({body}) => body)).toEqual([firstBody, firstBody]);
  });
});

describe('correction', () => {
  test('after a conflict, merging keeps the edits of both people', async () => {
    const {api} = await renderWithExam(ExamCorrectionScreen, buildExam());
    await typeText('Notes', 'Rechecked');
    const newerExam = buildExam({os: {sphere: -2}, earlierVersions: [buildExam()]});
    api.stub({getExam: newerExam, correctExam: new ApiError(409, 'stale_version', 'Someone else corrected this.')});
    await pressButton('Save correction');
    await pressButton('Review');
    expect(screen.getByText(/Left sphere: −2.00 \(was −1.75\)/)).toBeOnTheScreen();

    api.stub({correctExam: newerExam});
    await pressButton('Merge');
    await pressButton('Save correction');

    expect(api.getRequests('correctExam')[1].body).toMatchObject({
      baseVersion: 2,
      notes: 'Rechecked',
      os: {sphere: -2},
    });
  });

  test('an unchanged exam adds no version', async () => {
    const {api} = await renderWithExam(ExamCorrectionScreen, buildExam());

    await pressButton('Save correction');

    expect(screen.getByText('Change a value or the notes first.')).toBeOnTheScreen();
    expect(api.getRequests('correctExam')).toEqual([]);
  });
});

describe('exam details', () => {
  test('each version lists what it changed', async () => {
    await renderWithExam(ExamDetailsScreen, buildExam({iopOd: 18, earlierVersions: [buildExam({iopOd: 13})]}));

    expect(screen.getByText('Right pressure: 18 mmHg (was 13 mmHg)')).toBeOnTheScreen();
  });

  test('an optometrist goes on to the prescription', async () => {
    const {navigation} = await renderWithExam(ExamDetailsScreen, buildExam());

    await pressButton('Issue prescription');

    expect(navigation.getCurrentRoute().params).toEqual({patientId: 'patient-maya', examId: 'exam-1'});
  });

  test('a checked-in visit is completed from its exam', async () => {
    const visit = buildVisit({status: 'checked_in', nextStatuses: ['completed']});
    const {api, navigation} = await renderScreen(ExamDetailsScreen, {
      role: 'optometrist',
      params: {examId: 'exam-1'},
      stubs: {
        getExam: buildExam({appointmentId: visit.id}),
        getAppointment: visit,
        getNextExam: {needsDate: false},
        updateAppointment: visit,
      },
    });
    await screen.findByRole('button', {name: 'Complete the visit'});

    await pressButton('Complete the visit');
    await pressButton('Complete visit');

    expect(api.getRequests('updateAppointment')).toMatchObject([{body: {status: 'completed'}}]);
    expect(navigation.getCurrentRoute().name).toBe('Previous');
  });

  test('an admin without a profile cannot prescribe', async () => {
    await renderWithExam(ExamDetailsScreen, buildExam(), 'admin');

    expect(screen.queryByRole('button', {name: 'Issue prescription'})).toBeNull();
  });

  test('an exam marked in error is struck through and has no actions', async () => {
    const {api} = await renderWithExam(ExamDetailsScreen, buildExam());
    api.stub({getExam: buildExam({enteredInErrorAt: '2026-10-07T14:00:00Z', enteredInErrorBy: 'Dr. Amara Okafor'})});

    await pressTiles('More actions', /Mark as entered in error/);
    await pressButton('Mark in error');

    expect(screen.getByText('−2.25')).toHaveStyle({textDecorationLine: 'line-through'});
    expect(screen.queryByRole('button', {name: /Issue prescription|More actions/})).toBeNull();
  });
});
