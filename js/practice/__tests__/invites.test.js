import {screen} from '@testing-library/react-native';
import {buildList} from '../../../test/fixtures';
import {pressButton} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {ApiError} from '../../../test/stubApi';
import {InvitesScreen} from '../invites/InvitesScreen';
import {INVITE, OPTOMETRIST} from './fixtures';

const renderInvites = (stubs) =>
  renderScreen(InvitesScreen, {
    role: 'admin',
    stubs: {
      listInvites: buildList([INVITE]),
      listOptometrists: buildList([OPTOMETRIST]),
      createInvite: INVITE,
      ...stubs,
    },
  });

async function createInvite(...choices) {
  for (const name of ['New invite', ...choices]) {
    await pressButton(name);
  }
}

test('a new invite shows its code and its expiry in the practice time zone', async () => {
  await renderInvites({listInvites: buildList([])});

  await createInvite(/^Patient/);

  expect(screen.getByText('K7M4-XR9P')).toBeOnTheScreen();
  expect(screen.getByText(/^Works once, until\sSun, Jan 17.* at 10:00 AM$/)).toBeOnTheScreen();
});

test('an optometrist invite is tied to the chosen profile', async () => {
  const {api} = await renderInvites();

  await createInvite(/^Optometrist/, OPTOMETRIST.displayName);

  expect(api.getRequests('createInvite')).toMatchObject([{body: {role: 'optometrist', targetId: OPTOMETRIST.id}}]);
});

test('a retry reuses the client id, and the next invite has a new one', async () => {
  const {api} = await renderInvites({createInvite: new ApiError(503, 'unavailable', 'Try again.')});
  await createInvite(/^Admin/);
  api.stub({createInvite: INVITE});
  await createInvite(/^Admin/);
  await pressButton('Close');
  await createInvite(/^Admin/);

  const [failedId, retriedId, nextId] = api.getRequests('createInvite').map(({body}) => body.id);
  expect(retriedId).toBe(failedId);
  expect(nextId).not.toBe(failedId);
});

test('the shared text has the code and not the patient’s name', async () => {
  const {device} = await renderInvites({
    listInvites: buildList([{...INVITE, targetId: 'patient-1', targetName: 'Maya Chen'}]),
  });
  await pressButton(/K7M4-XR9P/);

  await pressButton('Share invite');

  const [{message}] = device.controls.getState().sharedTexts;
  expect(message).toContain('K7M4-XR9P');
  expect(message).not.toContain('Maya');
});

test('a revoked invite leaves the list', async () => {
  const {api} = await renderInvites({revokeInvite: null});
  await pressButton(/K7M4-XR9P/);
  await pressButton('Revoke invite');
  api.stub({listInvites: buildList([])});

  await pressButton('Revoke');

  expect(api.getRequests('revokeInvite')).toMatchObject([{params: {inviteId: INVITE.id}}]);
  expect(screen.getByText('No pending invites')).toBeOnTheScreen();
});
