// Creates test data through the API. An account is `{email, password, token, api}`.
const {randomUUID} = require('node:crypto');
const {createApiClient} = require('./apiClient');
const {waitForCode} = require('./inbox');
const {PRACTICE_TIME_ZONE} = require('./practiceTime');

const PASSWORD = 'clear-vision-2020';
const DATE_OF_BIRTH = '1984-03-02';
const DAILY_HOURS = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({weekday, start: '09:00', end: '17:00'}));

const signedOutApi = createApiClient();

function generateEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

function buildAccount({email, password}, token) {
  return {email, password, token, api: createApiClient(token)};
}

async function signIn(login) {
  const {token} = await signedOutApi.post('/auth/signin', login);
  return buildAccount(login, token);
}

/** Creates an account that belongs to no practice yet. */
async function createAccount({email = generateEmail(), password = PASSWORD} = {}) {
  await signedOutApi.post('/auth/code', {email});
  const {token} = await signedOutApi.post('/auth/password', {email, password, code: await waitForCode(email)});
  return buildAccount({email, password}, token);
}

async function addService(admin, fields) {
  return admin.api.post('/services', {name: 'Comprehensive eye exam', durationMin: 30, ...fields});
}

/** By default the optometrist offers every existing service, from 9:00 to 17:00 every day. */
async function addOptometrist(admin, {weeklyHours = DAILY_HOURS, ...fields} = {}) {
  const {results: services} = await admin.api.get('/services');
  const optometrist = await admin.api.post('/optometrists', {
    displayName: 'Dr. Amara Okafor',
    specialties: ['Glaucoma'],
    yearsExperience: 14,
    serviceIds: services.map(({id}) => id),
    ...fields,
  });
  if (weeklyHours.length > 0) {
    await admin.api.put(`/optometrists/${optometrist.id}/hours`, {weeklyHours});
  }
  return optometrist;
}

async function addPatient(admin, fields) {
  return admin.api.post('/patients', {fullName: 'Maya Chen', dateOfBirth: DATE_OF_BIRTH, ...fields});
}

async function addMember(admin, invite, redemption) {
  const [account, {code}] = await Promise.all([createAccount(), admin.api.post('/invites', invite)]);
  await account.api.post('/invites/redeem', {code, ...redemption});
  const {member} = await account.api.get('/me');
  return {...account, member, patientId: member.patientId, optometristId: member.optometristId};
}

/** Creates an empty practice. Returns its fields, its `admin` account and methods that fill it. */
async function createPractice(fields) {
  const admin = await createAccount();
  await admin.api.post('/practices', {name: 'Harbor Eye Care', timeZone: PRACTICE_TIME_ZONE, ...fields});
  return {
    ...(await admin.api.get('/practice')),
    admin,
    addService: (service) => addService(admin, service),
    addOptometrist: (optometrist) => addOptometrist(admin, optometrist),
    addPatient: (patient) => addPatient(admin, patient),
    addAdminAccount: () => addMember(admin, {role: 'admin'}),
    addOptometristAccount: (optometrist) => addMember(admin, {role: 'optometrist', targetId: optometrist.id}),
    /** With a record's `id` and `dateOfBirth`, links the account to that record. Otherwise creates a record. */
    addPatientAccount: ({id, fullName = 'Maya Chen', dateOfBirth = DATE_OF_BIRTH} = {}) =>
      addMember(admin, {role: 'patient', targetId: id}, {fullName, dateOfBirth}),
  };
}

module.exports = {createAccount, createPractice, generateEmail, signIn};
