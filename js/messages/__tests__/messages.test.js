import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildList, PATIENT_ID} from '../../../test/fixtures';
import {expectFormLimitsToMatchApi} from '../../../test/formLimits';
import {pressButton, typeText} from '../../../test/interactions';
import {advanceTime, emitLiveChange, renderApp, renderScreen} from '../../../test/render';
import {ApiError, createTimeoutError} from '../../../test/stubApi';
import {ComposeMessageScreen} from '../ComposeMessageScreen';
import {MessageScreen} from '../MessageScreen';
import * as messages from '../routes';
import {messageSchema} from '../schemas';
import {SentMessagesScreen} from '../SentMessagesScreen';

const MESSAGE = {
  id: 'message-1',
  kind: 'message',
  recipientPatientId: null,
  appointmentId: null,
  subject: 'Holiday hours',
  body: 'We close at noon on Friday.',
  sentAt: '2027-01-04T15:00:00Z',
};
const UNREAD_MESSAGE = {...MESSAGE, readAt: null};
const PATIENT = {id: PATIENT_ID, fullName: 'Maya Chen', dateOfBirth: '1984-03-02', email: '', hasAccount: true};
const QUOTA = {dailyLimit: 2000, remainingCount: 2000, waitingCount: 0};

describe('inbox', () => {
  test('the badge follows live changes', async () => {
    const stubs = {listMessages: buildList([]), getUnreadCount: {unreadCount: 0, otherUnreadCount: 0}};
    const {api} = await renderApp({role: 'patient', features: [messages], stubs});
    expect(screen.getByText('No messages yet')).toBeOnTheScreen();

    api.stub({listMessages: buildList([UNREAD_MESSAGE]), getUnreadCount: {unreadCount: 1, otherUnreadCount: 0}});
    await emitLiveChange(['messages']);

    expect(screen.getByRole('tab', {name: /Messages.*1/})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /^Unread, Holiday hours/})).toBeOnTheScreen();
  });

  test.each([
    [null, 1],
    ['2027-01-05T10:00:00Z', 0],
  ])('opening a message with readAt %s sends %i read marks', async (readAt, expectedCount) => {
    const stubs = {getMessage: {...MESSAGE, readAt}, markMessageRead: {}};
    const {api} = await renderScreen(MessageScreen, {role: 'patient', params: {messageId: MESSAGE.id}, stubs});
    await advanceTime();

    expect(screen.getByText(MESSAGE.body)).toBeOnTheScreen();
    expect(api.getRequests('markMessageRead')).toHaveLength(expectedCount);
  });

  test('a notice leads to its appointment', async () => {
    const {navigation} = await renderScreen(MessageScreen, {
      role: 'patient',
      params: {messageId: MESSAGE.id},
      routeNames: ['AppointmentDetails'],
      stubs: {getMessage: {...UNREAD_MESSAGE, kind: 'moved', appointmentId: 'appointment-1'}, markMessageRead: {}},
    });

    await pressButton('View appointment');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'AppointmentDetails',
      params: {appointmentId: 'appointment-1'},
    });
  });
});

describe('sent messages', () => {
  const delivery = {recipientName: null, senderName: 'admin@example.com', recipientCount: 40, readCount: 12};
  const stubs = {listMessages: buildList([{...MESSAGE, delivery}]), getEmailQuota: QUOTA};

  test('a message can be written although the list failed to load', async () => {
    const listMessages = new ApiError(500, 'server_error', 'Something went wrong.');
    await renderScreen(SentMessagesScreen, {role: 'admin', stubs: {...stubs, listMessages}});

    expect(screen.getByRole('button', {name: 'New message'})).toBeEnabled();
  });

  test('a broadcast shows how many have read it', async () => {
    await renderScreen(SentMessagesScreen, {role: 'admin', stubs});

    expect(screen.getByText('Read by 12 of 40')).toBeOnTheScreen();
  });

  test('emails beyond the daily quota are reported', async () => {
    const getEmailQuota = {...QUOTA, remainingCount: 0, waitingCount: 350};
    await renderScreen(SentMessagesScreen, {role: 'admin', stubs: {...stubs, getEmailQuota}});

    expect(screen.getByText('350 emails waiting')).toBeOnTheScreen();
  });

  test('writing is disabled offline', async () => {
    const {device} = await renderScreen(SentMessagesScreen, {role: 'admin', stubs});

    act(() => device.controls.setOnline(false));

    expect(screen.getByRole('button', {name: 'New message'})).toBeDisabled();
  });
});

describe('composer', () => {
  async function renderFilledComposer({params, stubs} = {}) {
    const result = await renderScreen(ComposeMessageScreen, {
      role: 'admin',
      params,
      stubs: {
        getAudience: {recipientCount: 40, accountCount: 25},
        getEmailQuota: QUOTA,
        getPatient: PATIENT,
        listPatients: buildList([PATIENT]),
        sendMessage: MESSAGE,
        ...stubs,
      },
    });
    await typeText('Subject', MESSAGE.subject);
    await typeText('Message', MESSAGE.body);
    return result;
  }

  async function sendToAll() {
    fireEvent.press(screen.getByRole('radio', {name: 'All patients'}));
    await advanceTime();
    await pressButton('Send');
  }

  test('the limits match the API', () => {
    expectFormLimitsToMatchApi(messageSchema, 'NewMessageRequest', {ignoredFields: ['audience']});
  });

  test('a message needs its patient', async () => {
    const {api} = await renderFilledComposer();

    await pressButton('Send');

    expect(screen.getByText('Choose who gets this message')).toBeOnTheScreen();
    expect(api.getRequests('sendMessage')).toEqual([]);
  });

  test('a message goes to the chosen patient', async () => {
    const {api, navigation} = await renderFilledComposer();

    await pressButton('Patient, Choose a patient');
    await pressButton(/Maya Chen/);
    await pressButton('Send');

    expect(api.getRequests('sendMessage')).toMatchObject([
      {body: {recipientPatientId: PATIENT_ID, body: MESSAGE.body}},
    ]);
    expect(navigation.getCurrentRoute().name).toBe('Previous');
  });

  test('a patient without an account is pointed out', async () => {
    await renderFilledComposer({params: {patientId: PATIENT_ID}, stubs: {getPatient: {...PATIENT, hasAccount: false}}});

    expect(screen.getByText(/Maya Chen has no account to read this in/)).toBeOnTheScreen();
  });

  test('a broadcast is sent only after its recipient count is confirmed', async () => {
    const {api} = await renderFilledComposer({params: {patientId: PATIENT_ID}});

    await sendToAll();
    expect(screen.getByText('Send to 40 patients?')).toBeOnTheScreen();
    expect(api.getRequests('sendMessage')).toEqual([]);
    await pressButton('Send to all');

    expect(api.getRequests('sendMessage')).toMatchObject([{body: {recipientPatientId: null}}]);
  });

  test('a broadcast above the remaining quota says so', async () => {
    await renderFilledComposer({stubs: {getEmailQuota: {...QUOTA, remainingCount: 10}}});

    await sendToAll();

    expect(screen.getByText(/allows 10 more emails today/)).toBeOnTheScreen();
  });

  test('a failed send keeps the text', async () => {
    await renderFilledComposer({params: {patientId: PATIENT_ID}, stubs: {sendMessage: createTimeoutError}});

    await pressButton('Send');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE.body);
  });
});
