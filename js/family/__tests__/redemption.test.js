import {screen} from '@testing-library/react-native';
import {NOW} from '../../../test/bookingFixtures';
import {buildMe} from '../../../test/fixtures';
import {pressButton, pressControl, typeText} from '../../../test/interactions';
import {renderApp} from '../../../test/render';
import {ApiError} from '../../../test/stubApi';
import {LEO} from './fixtures';

async function enterCode(fieldNames, preview) {
  const fields = Object.fromEntries(fieldNames.map((name) => [name, 'Required']));
  const stubs = {redeemInvite: new ApiError(400, 'details_required', 'Joining.', fields), previewInvite: preview};
  const {api} = await renderApp({role: 'noPractice', stubs});
  await typeText('Invite code', 'ABCD2345');
  await pressButton('Join practice');
  api.stub({redeemInvite: buildMe('patient', {dependants: [LEO]})});
  await typeText(/date of birth, day/i, '12');
  await typeText(/date of birth, month/i, '5');
  await typeText(/date of birth, year/i, '2018');
  return () =>
    api
      .getRequests('redeemInvite')
      .slice(1)
      .map(({body}) => body);
}

beforeEach(() => jest.setSystemTime(NOW));

test('a parent who is asked whether they are their child does not take the record', async () => {
  const listRedemptions = await enterCode(['dateOfBirth'], {targetName: 'Leo Chen', forGuardian: false});
  await pressButton('Join practice');
  expect(screen.getByText('Are you Leo Chen?')).toBeOnTheScreen();
  await pressButton('No');
  expect(screen.getByText(/ask the practice for a guardian invite/)).toBeOnTheScreen();
  expect(listRedemptions()).toEqual([]);
});

test('a guardian invite names the patient before it is used', async () => {
  const listRedemptions = await enterCode(['guardianName', 'dateOfBirth'], {targetName: 'Leo Chen', forGuardian: true});
  await typeText('Your full name', 'Maya Chen');
  await typeText('Your phone', '207 555 0177');
  await pressButton('Join practice');
  expect(screen.getByText('Look after Leo Chen?')).toBeOnTheScreen();
  await pressButton('Add to my family');
  expect(listRedemptions()).toEqual([
    {code: 'ABCD2345', guardianName: 'Maya Chen', guardianPhone: '2075550177', dateOfBirth: '2018-05-12'},
  ]);
});

test('a child’s details entered as one’s own lead to joining as their parent', async () => {
  const listRedemptions = await enterCode(['fullName', 'dateOfBirth']);
  await typeText('Full name', 'Leo Chen');
  await pressButton('Join practice');
  await pressButton('No');
  await typeText('Your full name', 'Maya Chen');
  await pressButton('Join practice');
  expect(listRedemptions()).toMatchObject([{forChild: true, fullName: 'Leo Chen', guardianName: 'Maya Chen'}]);
});

test('joining for a child needs the parent’s name', async () => {
  const listRedemptions = await enterCode(['fullName', 'dateOfBirth']);
  await pressControl('radio', 'My child');
  await typeText('Child’s full name', 'Leo Chen');
  await pressButton('Join practice');
  expect(screen.getByText('Enter your full name')).toBeOnTheScreen();
  expect(listRedemptions()).toEqual([]);
});
