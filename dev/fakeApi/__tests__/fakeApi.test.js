import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import {createFakeApi} from '..';
import {createHttpClient} from '../../../js/api/httpClient';
import {openApi, operations} from '../../../test/openApi';
import logins from '../../demo/logins.json';
import {EMAILED_CODE} from '../accountRoutes';

/** Rewrites OpenAPI 3.0's `nullable` as JSON Schema and forbids undeclared properties. */
function toStrictJsonSchema(value) {
  return JSON.parse(JSON.stringify(value), (_, node) => {
    if (node?.constructor !== Object) {
      return node;
    }
    const {nullable, ...schema} = node.properties ? {additionalProperties: false, ...node} : node;
    return nullable ? {anyOf: [schema, {type: 'null'}]} : schema;
  });
}

const components = toStrictJsonSchema({schemas: openApi.components.schemas});
const ajv = addFormats(new Ajv({strict: false, allErrors: true}));

function listSchemaErrors(schema, data) {
  const validate = ajv.compile({...schema, components});
  return validate(data) ? [] : validate.errors;
}

function setUp() {
  const api = createFakeApi();
  const {send} = createHttpClient({apiUrl: '', apiAdapter: api.adapter, token: logins.patient.email});
  const [{startAt, date, optometristId}] = api.data.openSlots;
  const booking = {serviceId: api.data.services[0].id, optometristId, startAt};
  const book = () => send({method: 'POST', url: '/appointments', body: booking});
  return {api, send, booking, date, book};
}

/** Returns a fake API that has a row of each kind, and valid input for each route that needs any. */
async function setUpEveryResource() {
  const {send, booking, date, book} = setUp();
  const create = async (url, body, method = 'POST') => (await send({method, url, body})).data;
  const message = {recipientPatientId: null, subject: 'Closed on Monday', body: 'We reopen on Tuesday.'};
  const plan = {title: 'Dry eye plan', status: 'active', items: [{text: 'Warm compress'}]};
  const invite = await create('/invites', {role: 'patient'});
  const params = {
    appointmentId: (await book()).data.id,
    messageId: (await create('/messages', message)).id,
    inviteId: invite.id,
    planId: (await create('/plans', plan, 'PUT')).id,
  };
  const bodies = {
    signIn: logins.patient,
    setPassword: {email: 'new@example.com', code: EMAILED_CODE, password: 'amber lantern'},
    verifyPassword: logins.patient,
    updatePreferences: {pushEnabled: false},
    createInvite: {role: 'optometrist'},
    redeemInvite: {code: invite.code},
    createAppointment: {...booking, optometristId: null},
    updateAppointment: {status: 'cancelled'},
    sendMessage: message,
    savePlan: {...plan, planId: params.planId},
  };
  return {send, params, bodies, query: {serviceId: booking.serviceId, date, from: date, to: date}};
}

test.each(createFakeApi().routes)('$method $path matches openapi.yaml', async ({method, path, status}) => {
  const {send, params, bodies, query} = await setUpEveryResource();
  const operation = operations.find((candidate) => candidate.method === method && candidate.path === path);
  const url = path.replace(/\{(\w+)\}/g, (_, name) => params[name]);

  const {data, error} = await send({method, url, params: query, body: bodies[operation.operationId]});

  expect(error).toBeUndefined();
  const schema = operation.responses[status].content?.['application/json'].schema ?? {type: 'null'};
  expect(listSchemaErrors(schema, data)).toEqual([]);
});

test.each([
  [409, {status: 409, code: 'slot_taken'}],
  [401, {status: 401, code: 'not_authenticated'}],
  ['timeout', {status: null, code: 'timeout'}],
])('failNextRequest(%s) fails one request to the given endpoint', async (failure, expectedError) => {
  const {api, send, book} = setUp();
  api.failNextRequest(failure, 'POST /appointments');
  expect((await send({url: '/me'})).error).toBeUndefined();
  expect((await book()).error).toMatchObject(expectedError);
  expect((await book()).error).toBeUndefined();
});

test('a second booking of one slot is a 409', async () => {
  const {book} = setUp();
  await book();
  expect((await book()).error).toMatchObject({status: 409, message: 'That time was just taken'});
});

test('a request without a known token is a 401', async () => {
  const {send} = createHttpClient({apiUrl: '', apiAdapter: createFakeApi().adapter, token: 'unknown'});
  expect((await send({url: '/me'})).error.status).toBe(401);
});
