import {screen} from '@testing-library/react-native';
import {buildList, buildMe, OPTOMETRIST_ID, PRACTICE} from '../../../test/fixtures';
import {expectFormLimitsToMatchApi} from '../../../test/formLimits';
import {pressButton, pressControl, typeText} from '../../../test/interactions';
import {emitLiveChange, renderApp, renderScreen} from '../../../test/render';
import {PracticeScreen} from '../PracticeScreen';
import {PracticeSettingsScreen} from '../PracticeSettingsScreen';
import {practiceSchema} from '../schemas';
import {INVITE, NEW_PROGRESS} from './fixtures';

const BOOKABLE_PROGRESS = {...NEW_PROGRESS, hasService: true, optometristId: OPTOMETRIST_ID, isBookable: true};

test('acceptance check 1: after creating a practice the admin lands on Services with an empty state', async () => {
  const {api} = await renderApp({
    role: 'noPractice',
    stubs: {listServices: buildList([]), getSetupProgress: NEW_PROGRESS},
  });
  await pressButton('Create practice');
  await typeText('Practice name', 'Harbor Eye Care');
  api.stub({createPractice: PRACTICE, getMe: buildMe('admin')});

  await pressButton('Create practice');

  expect(await screen.findByRole('heading', {name: 'Add your first service'})).toBeOnTheScreen();
  expect(api.getRequests('createPractice')).toMatchObject([
    {body: {name: 'Harbor Eye Care', reminderLeadHours: 24, cancelCutoffHours: 12}},
  ]);
});

test('the practice form has the limits of the API', () => {
  expectFormLimitsToMatchApi(practiceSchema, 'NewPracticeRequest');
});

describe('set-up checklist', () => {
  const renderPractice = (progress) =>
    renderScreen(PracticeScreen, {
      role: 'admin',
      routeNames: ['ServiceForm', 'OptometristForm'],
      stubs: {getSetupProgress: progress, createInvite: INVITE},
    });

  test.each([
    ['Add a service', NEW_PROGRESS, {name: 'ServiceForm'}],
    [
      'Add an optometrist',
      {...NEW_PROGRESS, hasService: true},
      {name: 'OptometristForm', params: {optometristId: null}},
    ],
    [
      'Finish the profile',
      {...BOOKABLE_PROGRESS, isBookable: false},
      {name: 'OptometristForm', params: {optometristId: OPTOMETRIST_ID}},
    ],
  ])('"%s" opens the form of the next step', async (label, progress, expectedRoute) => {
    const {navigation} = await renderPractice(progress);

    await pressButton(label);

    expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
  });

  test('the last step shows the invite code and then confirms the set-up', async () => {
    const {api} = await renderPractice(BOOKABLE_PROGRESS);
    api.stub({getSetupProgress: {...BOOKABLE_PROGRESS, hasInvitedPatient: true}});

    await pressButton('Invite a patient');
    expect(screen.getByText('K7M4-XR9P')).toBeOnTheScreen();

    await pressButton('Close');
    expect(screen.getByText('You’re ready for bookings')).toBeOnTheScreen();
  });

  test('a finished set-up leads to the schedule', async () => {
    const {api, navigation} = await renderApp({role: 'admin', stubs: {getSetupProgress: BOOKABLE_PROGRESS}});
    await pressControl('tab', 'Practice');
    api.stub({getSetupProgress: {...BOOKABLE_PROGRESS, hasInvitedPatient: true}});
    await emitLiveChange(['invites']);

    await pressButton('Open schedule');

    expect(navigation.getCurrentRoute().name).toBe('ScheduleTab');
  });

  test('is absent for a practice that is already set up', async () => {
    await renderPractice({...BOOKABLE_PROGRESS, hasInvitedPatient: true});

    expect(screen.queryByText(/ready for bookings/)).toBeNull();
  });
});

describe('practice details', () => {
  const renderSettings = ({isOwner = true, hasPatients = false} = {}) =>
    renderScreen(PracticeSettingsScreen, {
      role: 'admin',
      me: {member: {isOwner}},
      stubs: {getSetupProgress: {...NEW_PROGRESS, hasPatients}, updatePractice: PRACTICE, deletePractice: null},
    });

  test('saves a formatted phone number as digits, and a cutoff of 0', async () => {
    const {api} = await renderSettings();
    await typeText('Phone', '(207) 555-0199');
    await typeText('Cancellation cutoff', '0');

    await pressButton('Save details');

    expect(api.getRequests('updatePractice')[0].body).toEqual({phone: '2075550199', cancelCutoffHours: 0});
  });

  test('deletes the practice only after confirmation', async () => {
    const {api} = await renderSettings();

    await pressButton('Delete practice');
    expect(api.getRequests('deletePractice')).toHaveLength(0);

    await pressButton('Delete');
    expect(api.getRequests('deletePractice')).toHaveLength(1);
  });

  test.each([{isOwner: false}, {hasPatients: true}])('offers no deletion with %j', async (options) => {
    await renderSettings(options);

    expect(screen.queryByRole('button', {name: 'Delete practice'})).toBeNull();
  });
});
