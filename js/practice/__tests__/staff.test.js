import {screen} from '@testing-library/react-native';
import {buildList} from '../../../test/fixtures';
import {pressButton} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {StaffScreen} from '../staff/StaffScreen';

const buildStaffMember = (id, values) => ({
  id,
  displayName: id,
  email: `${id}@example.com`,
  role: 'admin',
  isOwner: false,
  optometristId: `profile-${id}`,
  ...values,
});

const STAFF = [
  buildStaffMember('Olivia', {isOwner: true}),
  buildStaffMember('Adam'),
  buildStaffMember('Priya', {role: 'optometrist'}),
];

const renderStaff = ({isOwner}) =>
  renderScreen(StaffScreen, {
    role: 'admin',
    me: {member: {isOwner}},
    stubs: {
      listStaff: buildList(STAFF),
      changeStaffRole: STAFF[1],
      transferOwnership: STAFF[1],
      removeStaffMember: null,
    },
  });

test.each([
  ['Make admin', 'Priya', 'changeStaffRole', {body: {role: 'admin'}}],
  ['Make optometrist', 'Adam', 'changeStaffRole', {body: {role: 'optometrist'}}],
  ['Transfer ownership', 'Adam', 'transferOwnership', {}],
  ['Remove from practice', 'Adam', 'removeStaffMember', {}],
])('"%s" is sent only after confirmation', async (action, memberId, operationId, expectedRequest) => {
  const {api} = await renderStaff({isOwner: true});
  await pressButton(new RegExp(memberId));

  await pressButton(action);
  expect(api.getRequests(operationId)).toHaveLength(0);

  await pressButton(action);
  expect(api.getRequests(operationId)).toMatchObject([{params: {memberId}, ...expectedRequest}]);
});

test('an admin who is not the owner can act only on optometrists', async () => {
  await renderStaff({isOwner: false});

  expect(screen.getByRole('button', {name: /Priya/})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Adam|Olivia/})).toBeNull();
});
