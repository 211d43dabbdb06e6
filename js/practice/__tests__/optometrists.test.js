import {screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import {buildList} from '../../../test/fixtures';
import {expectFormLimitsToMatchApi} from '../../../test/formLimits';
import {pressButton, pressControl, typeText} from '../../../test/interactions';
import {emitLiveChange, renderScreen} from '../../../test/render';
import {ApiError} from '../../../test/stubApi';
import {OptometristFormScreen} from '../optometrists/OptometristFormScreen';
import {OptometristsScreen} from '../optometrists/OptometristsScreen';
import {optometristSchema} from '../schemas';
import {INVITE, OPTOMETRIST, SERVICE} from './fixtures';

const AVAILABILITY = {weeklyHours: [{weekday: 0, start: '09:00', end: '12:00'}], timeOff: []};
const SAVED_HOURS = {affectedAppointments: {count: 0}};
const UNAVAILABLE = new ApiError(503, 'unavailable', 'Try again in a moment.');

function renderForm({optometrist, stubs} = {}) {
  return renderScreen(OptometristFormScreen, {
    role: 'admin',
    params: {optometristId: optometrist?.id},
    routeNames: ['AffectedVisits', 'Availability', 'DeactivateOptometrist'],
    stubs: {
      listServices: buildList([SERVICE, {...SERVICE, id: 'service-2', name: 'Retired exam', active: false}]),
      listOptometrists: buildList([optometrist ?? OPTOMETRIST]),
      getAvailability: AVAILABILITY,
      createOptometrist: OPTOMETRIST,
      updateOptometrist: OPTOMETRIST,
      replaceWeeklyHours: SAVED_HOURS,
      ...stubs,
    },
  });
}

test('the profile form has the limits of the API', () => {
  expectFormLimitsToMatchApi(optometristSchema, 'NewOptometristRequest', {ignoredFields: ['photo', 'weeklyHours']});
});

describe('new profile', () => {
  test('a solo admin saves their own profile with the active services and weekday hours', async () => {
    const {api, navigation} = await renderForm();
    await typeText('Display name', 'Dr. Raman');
    await pressControl('switch', /^This is me/);

    await pressButton('Save profile');

    const [{body: profile}] = api.getRequests('createOptometrist');
    const [{params, body: hours}] = api.getRequests('replaceWeeklyHours');
    expect(profile).toMatchObject({displayName: 'Dr. Raman', serviceIds: [SERVICE.id], isMe: true, yearsExperience: 0});
    expect(params.optometristId).toBe(profile.id);
    expect(hours.weeklyHours.map(({weekday}) => weekday)).toEqual([0, 1, 2, 3, 4]);
    expect(navigation.getCurrentRoute().name).toBe('Previous');
  });

  async function saveWithInvite(createInvite) {
    const app = await renderForm({stubs: {createInvite}});
    await typeText('Display name', 'Dr. Raman');
    await pressControl('switch', /^Invite to sign in/);
    await pressButton('Save profile');
    return app;
  }

  test('a requested invite is shown after the save, and closing it leaves the form', async () => {
    const {api, navigation} = await saveWithInvite(INVITE);
    expect(await screen.findByText('K7M4-XR9P')).toBeOnTheScreen();

    await pressButton('Close');

    const targetId = api.getRequests('createOptometrist')[0].body.id;
    expect(api.getRequests('createInvite')).toMatchObject([{body: {role: 'optometrist', targetId}}]);
    expect(navigation.getCurrentRoute().name).toBe('Previous');
  });

  test('a failed invite is reported and leaves the saved form', async () => {
    const {navigation} = await saveWithInvite(UNAVAILABLE);

    expect(await screen.findByText('Try again in a moment.')).toBeOnTheScreen();
    expect(navigation.getCurrentRoute().name).toBe('Previous');
  });

  test('a retry after the hours failed updates the same profile', async () => {
    const {api, navigation} = await renderForm({stubs: {replaceWeeklyHours: UNAVAILABLE}});
    await typeText('Display name', 'Dr. Raman');
    await pressButton('Save profile');
    expect(screen.getByText('Try again in a moment.')).toBeOnTheScreen();
    api.stub({replaceWeeklyHours: SAVED_HOURS});

    await pressButton('Save profile');

    const creates = api.getRequests('createOptometrist');
    expect(creates).toHaveLength(1);
    expect(api.getRequests('updateOptometrist')).toMatchObject([{params: {optometristId: creates[0].body.id}}]);
    expect(navigation.getCurrentRoute().name).toBe('Previous');
  });
});

describe('existing profile', () => {
  test('unchanged fields and hours are not sent', async () => {
    const {api} = await renderForm({optometrist: OPTOMETRIST});
    await typeText('License number', 'OD-9000');

    await pressButton('Save profile');

    expect(api.getRequests('updateOptometrist')[0].body).toEqual({licenseNumber: 'OD-9000'});
    expect(api.getRequests('replaceWeeklyHours')).toHaveLength(0);
  });

  test('an edit of one weekday keeps a change of another weekday by someone else', async () => {
    const {api} = await renderForm({optometrist: OPTOMETRIST});
    const wednesdayHours = {weekday: 2, start: '10:00', end: '14:00'};
    await pressControl('switch', 'Monday');
    api.stub({getAvailability: {...AVAILABILITY, weeklyHours: [...AVAILABILITY.weeklyHours, wednesdayHours]}});
    await emitLiveChange(['availability']);

    await pressButton('Save profile');

    expect(api.getRequests('replaceWeeklyHours')[0].body).toEqual({
      weeklyHours: [wednesdayHours],
      baseWeeklyHours: [...AVAILABILITY.weeklyHours, wednesdayHours],
    });
  });

  test('a refused change of hours stays shown, with the input, after the saved profile is refetched', async () => {
    const error = new ApiError(400, 'invalid', 'Check it.', {'weeklyHours.1.end': 'Choose another end.'});
    const {api} = await renderForm({optometrist: OPTOMETRIST, stubs: {replaceWeeklyHours: error}});
    await typeText('Bio', 'New bio');
    await pressControl('switch', 'Friday');
    api.stub({listOptometrists: buildList([{...OPTOMETRIST, bio: 'New bio'}])});

    await pressButton('Save profile');

    expect(screen.getByText('Choose another end.')).toBeOnTheScreen();
    expect(screen.getByRole('switch', {name: 'Friday'})).toBeChecked();
  });

  test('hours that leave visits outside them lead to those visits', async () => {
    const stubs = {replaceWeeklyHours: {affectedAppointments: {count: 2}}};
    const {navigation} = await renderForm({optometrist: OPTOMETRIST, stubs});
    await pressControl('switch', 'Monday');

    await pressButton('Save profile');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'AffectedVisits',
      params: {optometristId: OPTOMETRIST.id},
    });
  });

  test('a deactivation refused for future bookings saves the other edits and leads to those bookings', async () => {
    const refusal = new ApiError(409, 'has_upcoming_appointments', 'They have upcoming visits.');
    const stubs = {updateOptometrist: ({body}) => (body.active === false ? refusal : OPTOMETRIST)};
    const {api, navigation} = await renderForm({optometrist: OPTOMETRIST, stubs});
    await typeText('Bio', 'Retiring');
    await pressControl('switch', /^Active/);

    await pressButton('Save profile');

    expect(api.getRequests('updateOptometrist')).toMatchObject([{body: {bio: 'Retiring'}}, {body: {active: false}}]);
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'DeactivateOptometrist',
      params: {optometristId: OPTOMETRIST.id},
    });
  });

  test('time off is reached from the profile', async () => {
    const {navigation} = await renderForm({optometrist: OPTOMETRIST});

    await pressButton(/^Time off/);

    expect(navigation.getCurrentRoute()).toMatchObject({name: 'Availability', params: {optometristId: OPTOMETRIST.id}});
  });

  test('the invite is tied to the profile', async () => {
    const {api} = await renderForm({optometrist: OPTOMETRIST, stubs: {createInvite: INVITE}});

    await pressButton(/^Invite to sign in/);

    expect(api.getRequests('createInvite')).toMatchObject([{body: {role: 'optometrist', targetId: OPTOMETRIST.id}}]);
  });

  test('a profile with another person’s account offers neither an invite nor "This is me"', async () => {
    await renderForm({optometrist: {...OPTOMETRIST, hasAccount: true}});

    expect(screen.queryByRole('button', {name: /^Invite to sign in/})).toBeNull();
    expect(screen.queryByRole('switch', {name: /^This is me/})).toBeNull();
  });
});

describe('photo', () => {
  const PROFILE_WITH_PHOTO = {...OPTOMETRIST, photoId: 'photo-1'};

  async function pickPhotoAndSave(setOptometristPhoto) {
    const rendered = await renderForm({optometrist: OPTOMETRIST, stubs: {setOptometristPhoto}});
    rendered.device.controls.queuePickedFile({name: 'me.jpg', type: 'image/jpeg'});
    await pressButton('Add photo');
    await pressButton('Save profile');
    return rendered;
  }

  test('a picked photo is uploaded on save', async () => {
    const {api} = await pickPhotoAndSave({photoId: 'photo-1'});

    expect(api.getRequests('setOptometristPhoto')).toMatchObject([{params: {optometristId: OPTOMETRIST.id}}]);
  });

  test('a refused photo keeps the form open with the reason', async () => {
    await pickPhotoAndSave(new ApiError(413, 'too_large', 'That file is too large.'));

    expect(screen.getByText('That file is too large.')).toBeOnTheScreen();
  });

  test('a removed photo is deleted on save', async () => {
    const {api} = await renderForm({optometrist: PROFILE_WITH_PHOTO, stubs: {removeOptometristPhoto: null}});
    await pressButton('Remove photo');

    await pressButton('Save profile');

    expect(api.getRequests('removeOptometristPhoto')).toHaveLength(1);
  });

  test('the list requests it with the session token', async () => {
    await renderScreen(OptometristsScreen, {role: 'admin', stubs: {listOptometrists: buildList([PROFILE_WITH_PHOTO])}});

    expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
      uri: expect.stringContaining(`/optometrists/${OPTOMETRIST.id}/photo/photo-1`),
      headers: {Authorization: expect.stringMatching(/^Bearer /)},
    });
  });
});
