import {screen} from '@testing-library/react-native';
import {BOOKING_STUBS, buildAppointment, buildAppointmentStubs, NOW} from '../../../test/bookingFixtures';
import {pressButton} from '../../../test/interactions';
import {renderApp} from '../../../test/render';

const REMINDED = buildAppointment({canConfirm: true});
const CONFIRMED = buildAppointment({confirmedAt: NOW.toISOString()});

const renderVisit = (visit) =>
  renderApp({
    role: 'patient',
    stubs: {...BOOKING_STUBS, ...buildAppointmentStubs([visit]), confirmAttendance: CONFIRMED},
  });

beforeEach(() => jest.setSystemTime(NOW));

test('the next-visit card confirms the time that it shows', async () => {
  const {api} = await renderVisit(REMINDED);
  api.stub(buildAppointmentStubs([CONFIRMED]));

  await pressButton('I’ll be there');

  expect(api.getRequests('confirmAttendance')).toMatchObject([{body: {startAt: REMINDED.startAt}}]);
  expect(screen.getByRole('button', {name: /Next visit.*Confirmed/})).toBeOnTheScreen();
});

test('the details confirm too', async () => {
  const {api} = await renderVisit(REMINDED);
  await pressButton(/Next visit/);
  api.stub(buildAppointmentStubs([CONFIRMED]));

  await pressButton('I’ll be there');

  expect(screen.getByText('Confirmed. See you then.')).toBeOnTheScreen();
});

test('there is no button before the reminder', async () => {
  await renderVisit(buildAppointment());

  expect(screen.queryByRole('button', {name: 'I’ll be there'})).toBeNull();
});
