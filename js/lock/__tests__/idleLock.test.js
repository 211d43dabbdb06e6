import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {buildMe} from '../../../test/fixtures';
import {pressButton, typeText} from '../../../test/interactions';
import {advanceTime, emitLiveChange, renderApp, setAppState} from '../../../test/render';
import {ApiError} from '../../../test/stubApi';
import * as auth from '../../auth/routes';
import {Input} from '../../components';
import {LAST_ACTIVITY_STORAGE_KEY} from '../useIdleLock';

const MINUTE_MS = 60_000;

function NotesScreen() {
  const [notes, setNotes] = useState('');
  return <Input aria-label="Notes" value={notes} onChangeText={setNotes} />;
}

const features = [auth, {tabs: ['ScheduleTab', 'AppointmentsTab'].map((name) => ({name, component: NotesScreen}))}];

const renderNotes = (options) => renderApp({role: 'optometrist', features, ...options});
const isLocked = () => screen.queryByText('Fovea is locked') !== null;
const moveClock = (minuteCount) => jest.setSystemTime(Date.now() + minuteCount * MINUTE_MS);

async function advanceMinutes(minuteCount) {
  moveClock(minuteCount);
  await advanceTime(5000);
  await advanceTime();
}

async function renderLocked(options) {
  const app = await renderNotes(options);
  await typeText('Notes', 'Unsaved text');
  await advanceMinutes(15);
  return app;
}

test('staff are locked after 15 idle minutes and not before', async () => {
  await renderNotes();
  await advanceMinutes(14);
  expect(isLocked()).toBe(false);
  await advanceMinutes(1);
  expect(isLocked()).toBe(true);
});

test('a patient is never locked', async () => {
  await renderLocked({role: 'patient'});
  expect(isLocked()).toBe(false);
});

test.each(['onStartShouldSetResponderCapture', 'onChangeCapture'])(
  '%s restarts the idle period',
  async (handlerName) => {
    await renderNotes();
    await advanceMinutes(10);
    // fireEvent has no capture phase.
    act(() => screen.UNSAFE_root.find(({props}) => props.onChangeCapture).props[handlerName]());
    await advanceMinutes(10);
    expect(isLocked()).toBe(false);
  },
);

test('time in the background counts, although no timer runs there', async () => {
  await renderNotes();
  await setAppState('background');
  moveClock(15);
  await setAppState('active');
  expect(isLocked()).toBe(true);
});

test.each([
  [5, false],
  [15, true],
  [-60, true],
])('a restart %i minutes later gives locked=%s', async (minuteCount, expectedIsLocked) => {
  const {device, unmount} = await renderNotes();
  unmount();
  moveClock(minuteCount);
  await renderNotes({device});
  expect(isLocked()).toBe(expectedIsLocked);
});

test('a restart with the clock set back does not unlock', async () => {
  const {device, unmount} = await renderLocked();
  unmount();
  moveClock(-15);
  await renderNotes({device});
  expect(isLocked()).toBe(true);
});

test('a token that outlived a reinstall starts locked', async () => {
  await renderNotes({prepareDevice: ({storage}) => storage.removeItem(LAST_ACTIVITY_STORAGE_KEY)});
  expect(isLocked()).toBe(true);
});

test.each([
  ['locked', renderLocked, true],
  ['unlocked', renderNotes, false],
])('a role change leaves the app %s', async (_, render, expectedIsLocked) => {
  const {api} = await render();
  api.stub({getMe: buildMe('admin')});
  await setAppState('background');
  await setAppState('active');
  await emitLiveChange(['me']);
  expect(isLocked()).toBe(expectedIsLocked);
});

test('the screens are hidden from screen readers while locked', async () => {
  await renderLocked();
  expect(screen.queryByLabelText('Notes')).toBeNull();
});

test('the phone unlocks the app, with unsaved input intact', async () => {
  await renderLocked();
  await pressButton('Biometrics or passcode');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Unsaved text');
});

test('failed biometrics leave the app locked', async () => {
  await renderLocked({prepareDevice: ({controls}) => controls.setOwnerAuthentication('fails')});
  await pressButton('Biometrics or passcode');
  expect(isLocked()).toBe(true);
});

test('a phone without a passcode offers only the password, which unlocks', async () => {
  await renderLocked({
    prepareDevice: ({controls}) => controls.setOwnerAuthentication('unavailable'),
    stubs: {verifyPassword: undefined},
  });
  expect(screen.queryByText('Biometrics or passcode')).toBeNull();
  await typeText('Password', 'correct horse');
  await pressButton('Unlock');
  expect(isLocked()).toBe(false);
});

test('a wrong password leaves the app locked', async () => {
  await renderLocked({
    stubs: {verifyPassword: new ApiError(400, 'invalid', 'Check it.', {password: 'Wrong password.'})},
  });
  await typeText('Password', 'wrong');
  await pressButton('Unlock');
  expect(screen.getByText('Wrong password.')).toBeOnTheScreen();
});

test('signing out from the lock asks first', async () => {
  await renderLocked();
  await pressButton('Sign out');
  expect(screen.getByText('Anything you haven’t saved will be lost.')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', {name: 'Sign out'}));
  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});
