import {screen} from '@testing-library/react-native';
import {PATIENT_ID} from '../../../test/fixtures';
import {expectFormLimitsToMatchApi} from '../../../test/formLimits';
import {pressButton, pressControl, typeText} from '../../../test/interactions';
import {advanceTime, emitLiveChange, renderScreen} from '../../../test/render';
import {ApiError, createTimeoutError} from '../../../test/stubApi';
import {PlanDetailsScreen} from '../PlanDetailsScreen';
import {PlanEditorScreen} from '../PlanEditorScreen';
import {planSchema} from '../planSchema';
import {buildPlanDetails, COMPRESS} from './fixtures';

const COLLEAGUE_SAVE = {optometristName: 'Dr. Erik Lindqvist', goals: 'Their goals', diagnosis: 'Their diagnosis'};

function renderEditor(planId) {
  return renderScreen(PlanEditorScreen, {
    role: 'optometrist',
    params: {patientId: PATIENT_ID, planId},
    stubs: {
      getPatientRecord: {patient: {fullName: 'Maya Chen'}},
      getPlan: buildPlanDetails({}),
      savePlan: ({body}) => buildPlanDetails(body),
    },
  });
}

function renderDetails(plan, role = 'optometrist') {
  return renderScreen(PlanDetailsScreen, {
    role,
    params: {planId: plan.id},
    stubs: {getPlan: plan, markPlanInError: plan},
  });
}

test('the form has the limits of the API', () => {
  expectFormLimitsToMatchApi(planSchema, 'PlanSaveRequest');
});

test('a new plan is a draft unless another status is chosen', async () => {
  const {api, navigation} = await renderEditor();
  await typeText('Title', 'Myopia control');
  await pressButton('Add a step');
  await typeText('Step 1', 'Two hours outdoors');

  await pressButton('Save draft');

  expect(api.getRequests('savePlan')).toMatchObject([
    {body: {patientId: PATIENT_ID, title: 'Myopia control', status: 'draft', items: [{text: 'Two hours outdoors'}]}},
  ]);
  expect(navigation.getCurrentRoute().name).toBe('Previous');
});

test('an empty step is refused', async () => {
  const {api} = await renderEditor('plan-1');
  await pressButton('Add a step');

  await pressButton('Save plan');

  expect(screen.getByText('Describe this step, or remove it')).toBeOnTheScreen();
  expect(api.getRequests('savePlan')).toEqual([]);
});

test('an edit names its base version and keeps item ids', async () => {
  const {api} = await renderEditor('plan-1');
  await pressButton('Remove step 1');
  await pressControl('radio', 'Completed');

  await pressButton('Save plan');

  expect(api.getRequests('savePlan')).toMatchObject([
    {body: {planId: 'plan-1', baseVersion: 1, status: 'completed', items: [COMPRESS]}},
  ]);
});

test('after a 409 the editor shows the other changes and saves both on top', async () => {
  const {api} = await renderEditor('plan-1');
  await typeText('Goals', 'My goals');
  api.stub({getPlan: buildPlanDetails({}, COLLEAGUE_SAVE), savePlan: new ApiError(409, 'stale_version', 'Conflict.')});

  await pressButton('Save plan');
  expect(await screen.findByText('Their diagnosis')).toBeOnTheScreen();
  expect(screen.getByText('You changed this too. Yours is kept: My goals')).toBeOnTheScreen();
  api.stub({savePlan: ({body}) => buildPlanDetails(body)});
  await pressButton('Combine with my changes');
  await pressButton('Save plan');

  expect(api.getRequests('savePlan')[1].body).toMatchObject({
    baseVersion: 2,
    goals: 'My goals',
    diagnosis: 'Their diagnosis',
  });
});

test('merged input still counts as unsaved', async () => {
  const {api} = await renderEditor('plan-1');
  await typeText('Title', 'My title');
  api.stub({getPlan: buildPlanDetails({}, COLLEAGUE_SAVE)});
  await emitLiveChange(['plans']);
  await pressButton('Review changes');
  await pressButton('Combine with my changes');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('an untouched editor takes a later version without asking', async () => {
  const {api} = await renderEditor('plan-1');
  api.stub({getPlan: buildPlanDetails({}, COLLEAGUE_SAVE)});

  await emitLiveChange(['plans']);

  expect(screen.getByLabelText('Goals')).toHaveDisplayValue('Their goals');
});

test('a new plan whose response was lost is revised, not duplicated', async () => {
  const {api} = await renderEditor();
  await typeText('Title', 'First try');
  api.stub({savePlan: createTimeoutError});
  await pressButton('Save draft');
  const firstBody = api.getRequests('savePlan')[0].body;
  api.stub({getPlan: buildPlanDetails(firstBody), savePlan: new ApiError(409, 'id_conflict', 'Already saved.')});
  await advanceTime(60_000);
  await typeText('Title', 'Second try');

  await pressButton('Save draft');
  await screen.findByText('This plan has changed');
  await pressButton('Combine with my changes');
  await pressButton('Save draft');

  const lastBody = api.getRequests('savePlan')[2].body;
  expect(lastBody).toMatchObject({planId: firstBody.id, baseVersion: 1, title: 'Second try'});
  expect(lastBody.id).not.toBe(firstBody.id);
});

test('the history shows who changed what, and what the patient sees', async () => {
  await renderDetails(buildPlanDetails({}, {...COLLEAGUE_SAVE, status: 'draft'}));

  expect(screen.getByRole('button', {name: /Version 2/})).toHaveTextContent(
    /Dr. Erik Lindqvist.*Was: No burningTheir goals/,
  );
  expect(screen.getByText('The patient still sees version 1, not this draft.')).toBeOnTheScreen();
});

test('an admin without a profile cannot edit a plan', async () => {
  await renderDetails(buildPlanDetails({}), 'admin');

  expect(screen.getByText('Dry eye relief')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Edit plan'})).toBeNull();
});

test('a plan is marked in error after a confirmation', async () => {
  const {api} = await renderDetails(buildPlanDetails({}));
  await pressButton('More actions');
  await pressButton('Mark as entered in error');

  await pressButton('Mark in error');

  expect(api.getRequests('markPlanInError')).toHaveLength(1);
});
