import {act, screen} from '@testing-library/react-native';
import {
  APPOINTMENT_ID,
  BOOKING_STUBS,
  buildAppointment,
  buildAppointmentStubs,
  NOW,
  OKAFOR,
  SERVICE,
} from '../../../test/bookingFixtures';
import {buildList, PATIENT_ID} from '../../../test/fixtures';
import {pressButton, pressControl, pressRadio} from '../../../test/interactions';
import {advanceTime, emitLiveChange, renderApp, renderScreen} from '../../../test/render';
import {ApiError} from '../../../test/stubApi';
import {WaitlistScreen} from '../WaitlistScreen';

const VISIT = buildAppointment();
const OFFER = {
  id: 'offer-1',
  startAt: '2027-01-12T15:00:00Z',
  optometristName: OKAFOR.displayName,
  isOpen: true,
  isInsideCutoff: false,
};
const ENTRY = {
  id: 'entry-1',
  patientId: PATIENT_ID,
  patientName: 'Maya Chen',
  patientPhone: '+12075550123',
  serviceName: SERVICE.name,
  optometristName: null,
  appointmentId: APPOINTMENT_ID,
  appointmentStartAt: VISIT.startAt,
  fromDate: null,
  createdAt: '2027-01-04T15:00:00Z',
  offers: [],
};

const listOffers = (...offers) => buildList([{...ENTRY, offers}]);
const queryButton = (name) => screen.queryByRole('button', {name});

function renderPatientApp({visits = [VISIT], ...stubs} = {}) {
  return renderApp({
    role: 'patient',
    stubs: {
      ...BOOKING_STUBS,
      ...buildAppointmentStubs(visits),
      listWaitlistEntries: buildList([]),
      joinWaitlist: ENTRY,
      ...stubs,
    },
  });
}

async function openTimeStep() {
  await pressButton('Book an appointment');
  await pressButton(/Eye exam/);
  await pressButton(/Dr. Amara Okafor/);
}

beforeEach(() => jest.setSystemTime(NOW));

describe('joining', () => {
  async function openSheet(stubs) {
    const app = await renderPatientApp(stubs);
    await pressButton(/Next visit/);
    await pressButton(/Want an earlier time/);
    return app;
  }

  test('the details ask for the same optometrist by default', async () => {
    const {api} = await openSheet();
    api.stub({listWaitlistEntries: listOffers()});

    await pressButton('Join the waitlist');

    expect(api.getRequests('joinWaitlist')).toMatchObject([
      {body: {appointmentId: APPOINTMENT_ID, optometristId: OKAFOR.id}},
    ]);
    expect(screen.getByText('On the waitlist')).toBeOnTheScreen();
    expect(queryButton(/Want an earlier time/)).toBeNull();
  });

  test('the switch widens the request to any optometrist', async () => {
    const {api} = await openSheet();

    await pressControl('switch', /Any optometrist/);
    await pressButton('Join the waitlist');

    expect(api.getRequests('joinWaitlist')).toMatchObject([{body: {optometristId: null}}]);
  });

  test('a refusal is shown in the sheet', async () => {
    await openSheet({joinWaitlist: new ApiError(409, 'limit_reached', 'Too many visits.')});

    await pressButton('Join the waitlist');

    expect(screen.getByText('Too many visits.')).toBeOnTheScreen();
  });

  test('a visit inside the cutoff has no prompt', async () => {
    await renderPatientApp({visits: [{...VISIT, canReschedule: false}]});

    await pressButton(/Next visit/);

    expect(queryButton(/Want an earlier time/)).toBeNull();
  });

  test('the time step joins without a booking and returns to the appointments', async () => {
    const {api, navigation} = await renderPatientApp({visits: []});
    await openTimeStep();

    await pressButton(/No time that suits/);
    await pressButton('Join the waitlist');

    const body = {serviceId: SERVICE.id, optometristId: OKAFOR.id, patientId: PATIENT_ID};
    expect(api.getRequests('joinWaitlist')).toMatchObject([{body}]);
    expect(navigation.getCurrentRoute().name).toBe('AppointmentsTab');
  });

  test('a new booking is followed by the prompt', async () => {
    const {api} = await renderPatientApp({visits: []});
    api.stub({
      createAppointment({body}) {
        api.stub(buildAppointmentStubs([{...VISIT, id: body.id}]));
        return {...VISIT, id: body.id};
      },
    });
    await openTimeStep();
    await pressRadio('10:15 AM');
    await pressButton('Continue');

    await pressButton('Confirm booking');

    expect(queryButton(/Want an earlier time/)).toBeOnTheScreen();
  });
});

test('leaving asks first', async () => {
  const {api} = await renderPatientApp({listWaitlistEntries: listOffers(), leaveWaitlist: {}});

  await pressButton(/Leave the waitlist/);
  expect(api.getRequests('leaveWaitlist')).toEqual([]);
  await pressButton('Yes, leave');

  expect(api.getRequests('leaveWaitlist')).toMatchObject([{params: {entryId: ENTRY.id}}]);
});

describe('an offer', () => {
  test('appears live and is taken with one tap', async () => {
    const {api} = await renderPatientApp({acceptOffer: VISIT});
    api.stub({listWaitlistEntries: listOffers(OFFER)});
    await emitLiveChange(['waitlist']);

    await pressButton('Take this time');

    expect(api.getRequests('acceptOffer')).toMatchObject([{params: {offerId: OFFER.id}}]);
    expect(screen.getByText('Appointment moved')).toBeOnTheScreen();
  });

  test('that another patient took leaves the patient on the list', async () => {
    const acceptOffer = new ApiError(409, 'slot_taken', 'That time was just taken');
    const {api} = await renderPatientApp({listWaitlistEntries: listOffers(OFFER), acceptOffer});
    api.stub({listWaitlistEntries: listOffers({...OFFER, isOpen: false})});

    await pressButton('Take this time');
    await advanceTime(10000);

    expect(screen.getByText('That time was just taken')).toBeOnTheScreen();
    expect(screen.getByText('On the waitlist')).toBeOnTheScreen();
    expect(queryButton('Take this time')).toBeNull();
  });

  test('can be declined', async () => {
    const {api} = await renderPatientApp({listWaitlistEntries: listOffers(OFFER), declineOffer: {}});

    await pressButton('No thanks');

    expect(api.getRequests('declineOffer')).toMatchObject([{params: {offerId: OFFER.id}}]);
  });

  test('inside the cutoff warns that it is final', async () => {
    await renderPatientApp({listWaitlistEntries: listOffers({...OFFER, isInsideCutoff: true})});

    expect(screen.getByText(/won’t be able to change it/)).toBeOnTheScreen();
  });

  test('cannot be taken offline', async () => {
    const {device} = await renderPatientApp({listWaitlistEntries: listOffers(OFFER)});

    act(() => device.controls.setOnline(false));
    await advanceTime();

    expect(queryButton('Take this time')).toBeDisabled();
  });
});

describe('the staff list', () => {
  const renderList = (listWaitlistEntries) =>
    renderScreen(WaitlistScreen, {
      role: 'admin',
      routeNames: ['MoveAppointment', 'StaffBooking'],
      stubs: {listWaitlistEntries},
    });

  test('shows what each patient waits for and was offered', async () => {
    await renderList(listOffers(OFFER));

    expect(queryButton(/Maya Chen/)).toHaveTextContent(/Before Thu, Jan 14.*Waiting since Jan 4.*Offered Tue, Jan 12/);
  });

  test('leads to booking the service from the date that the patient asked for', async () => {
    const entry = {
      ...ENTRY,
      appointmentId: null,
      appointmentStartAt: null,
      serviceId: SERVICE.id,
      fromDate: '2027-02-01',
    };
    const {navigation} = await renderList(buildList([entry]));

    await pressButton(/Maya Chen/);
    await pressButton(/Book a visit/);

    expect(navigation.getCurrentRoute().params).toEqual({
      patientId: PATIENT_ID,
      serviceId: SERVICE.id,
      date: '2027-02-01',
    });
  });

  test('calls the guardian of a patient without a phone', async () => {
    const guardianContact = {name: 'Li Chen', phone: '+12075550177'};
    const {device} = await renderList(buildList([{...ENTRY, offers: [], patientPhone: '', guardianContact}]));

    await pressButton(/Maya Chen/);
    await pressButton(/^Call/);

    expect(device.controls.getState().dialedNumbers).toEqual([guardianContact.phone]);
  });

  test('leads to moving the visit', async () => {
    const {navigation} = await renderList(listOffers());

    await pressButton(/Maya Chen/);
    await pressButton(/Move their visit/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'MoveAppointment',
      params: {appointmentId: APPOINTMENT_ID},
    });
  });
});
