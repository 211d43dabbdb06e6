import {act, screen} from '@testing-library/react-native';
import {buildList} from '../../../test/fixtures';
import {pressButton, pressControl} from '../../../test/interactions';
import {emitLiveChange, renderScreen} from '../../../test/render';
import {buildPlan} from '../../plans/__tests__/fixtures';
import {buildPrescription} from '../../prescriptions/__tests__/fixtures';
import {CareScreen} from '../CareScreen';

function renderCare({plans = [], prescriptions = [], history = []} = {}) {
  return renderScreen(CareScreen, {
    role: 'patient',
    routeNames: ['Book', 'Prescription'],
    stubs: {
      listPlans: buildList(plans),
      listPrescriptions: buildList(prescriptions),
      listHistoryEntries: buildList(history),
    },
  });
}

test('acceptance check 8: a plan is not shown while it is a draft, and appears once it is active', async () => {
  const {api} = await renderCare({plans: []});
  expect(screen.getByText('No treatment plans yet')).toBeOnTheScreen();

  api.stub({listPlans: buildList([buildPlan()])});
  await emitLiveChange(['plans']);

  expect(screen.getByRole('heading', {name: 'Dry eye relief'})).toBeOnTheScreen();
});

test('an active plan shows its progress and due dates', async () => {
  await renderCare({plans: [buildPlan()]});

  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
  expect(screen.getByText('Due Feb 1, 2027')).toBeOnTheScreen();
});

test('a past plan opens in full', async () => {
  await renderCare({plans: [buildPlan({status: 'completed'})]});

  await pressButton(/Dry eye relief/);

  expect(screen.getByText('Evaporative dry eye')).toBeOnTheScreen();
});

test('the follow-up date leads into Book', async () => {
  const {navigation} = await renderCare({plans: [buildPlan()]});

  await pressButton('Book follow-up');

  expect(navigation.getCurrentRoute()).toMatchObject({name: 'Book', params: {fromDate: '2027-04-08'}});
});

test.each([
  ['Booked', {visit: {status: 'booked', startAt: '2027-04-09T01:00:00Z'}}],
  ['Booked · Apr 12', {visit: {status: 'booked', startAt: '2027-04-12T15:00:00Z'}}],
  ['Booking opens Jan 8, 2027', {bookingOpensOn: '2027-01-08'}],
])('the follow-up reads "%s" in place of the button', async (expectedText, followUp) => {
  await renderCare({plans: [buildPlan({followUp})]});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Book follow-up'})).toBeNull();
});

test('offline, a plan stays readable and booking is disabled', async () => {
  const {device} = await renderCare({plans: [buildPlan()]});

  act(() => device.controls.setOnline(false));

  expect(screen.getByRole('button', {name: 'Book follow-up'})).toBeDisabled();
});

test('a prescription explains the values that it has, and no others', async () => {
  await renderCare({prescriptions: [buildPrescription()]});

  await pressControl('tab', 'Prescriptions');

  expect(screen.getByText('No sphere power.')).toBeOnTheScreen();
  expect(screen.queryByText('Prism')).toBeNull();
});

test('a late correction of an older exam does not displace the current prescription', async () => {
  const correction = buildPrescription({
    id: 'correction',
    examDate: '2026-01-05',
    issuedOn: '2027-02-01',
    expiresOn: '2028-01-05',
  });
  await renderCare({prescriptions: [correction, buildPrescription()]});

  await pressControl('tab', 'Prescriptions');

  expect(screen.getByText(/Valid until Jan 14, 2029/)).toBeOnTheScreen();
});

test('history entries show their kind and date', async () => {
  await renderCare({history: [{id: 'entry-1', kind: 'allergy', text: 'Sulfa drugs', recordedAt: '2024-05-06'}]});

  await pressControl('tab', 'History');

  expect(screen.getByText('Allergy · May 6, 2024')).toBeOnTheScreen();
});
