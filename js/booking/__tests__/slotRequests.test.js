import {screen} from '@testing-library/react-native';
import {BOOKING_STUBS, NOW, OKAFOR, SERVICE} from '../../../test/bookingFixtures';
import {pressButton} from '../../../test/interactions';
import {advanceTime, renderScreen} from '../../../test/render';
import {ApiError, createNetworkError} from '../../../test/stubApi';
import {BookScreen} from '../BookScreen';

const holdRequest = () => new Promise(() => {});
const stubDateRequest = (respond) => (request) =>
  request.query.findFirstOpenDate ? BOOKING_STUBS.listSlots(request) : respond();

async function renderTimeStep(stubs, fromDate) {
  const params = {serviceId: SERVICE.id, optometristId: OKAFOR.id, fromDate};
  const result = await renderScreen(BookScreen, {role: 'patient', params, stubs: {...BOOKING_STUBS, ...stubs}});
  await advanceTime();
  return result;
}

beforeEach(() => jest.setSystemTime(NOW));

test('one response shows the slots of a first opening on a later date', async () => {
  await renderTimeStep({listNextOpenings: holdRequest, listSlots: stubDateRequest(holdRequest)});

  expect(screen.getByRole('radio', {name: /January 14, 2027/})).toBeChecked();
  expect(screen.getByRole('radio', {name: '10:15 AM'})).toBeOnTheScreen();
});

test('the slots of preselected choices do not wait for the services and optometrists', async () => {
  const {api} = await renderTimeStep({listServices: holdRequest, listOptometrists: holdRequest});

  expect(api.getRequests('listSlots')[0].query).toMatchObject({serviceId: SERVICE.id, optometristId: OKAFOR.id});
});

test('the open days of a later month do not wait for the slots', async () => {
  const {api} = await renderTimeStep({listSlots: holdRequest}, '2027-03-10');

  expect(api.getRequests('listSlotDays').map(({query}) => query.from.slice(0, 7))).toEqual(['2027-03']);
});

test('the calendar shows the requested week while the slots load', async () => {
  await renderTimeStep({listSlots: holdRequest, listSlotDays: holdRequest}, '2027-03-10');

  expect(screen.getByRole('radio', {name: /March 10, 2027/})).toBeOnTheScreen();
});

test('the initial slots are withdrawn when the next request for them fails', async () => {
  await renderTimeStep({listSlots: stubDateRequest(createNetworkError)});
  await advanceTime(1000);

  expect(screen.queryByRole('radio', {name: '10:15 AM'})).not.toBeOnTheScreen();
});

test('a failed first request can be repeated', async () => {
  const {api} = await renderTimeStep({listSlots: new ApiError(500, 'server_error', 'Something went wrong.')});
  api.stub({listSlots: BOOKING_STUBS.listSlots});

  await pressButton('Try again');
  await advanceTime();

  expect(screen.getByRole('radio', {name: '10:15 AM'})).toBeOnTheScreen();
});
