import {AxiosError} from 'axios';
import {createHttpClient} from '../httpClient';

const API_URL = 'http://127.0.0.1:8000';
const createClient = (apiAdapter) => createHttpClient({apiUrl: API_URL, apiAdapter, token: 'secret'});

async function captureConfig(request) {
  const adapter = jest.fn(async () => ({status: 204, data: '', headers: {}}));
  await createClient(adapter).send(request);
  return adapter.mock.calls[0][0];
}

async function captureError(code, response) {
  const adapter = () =>
    Promise.reject(new AxiosError('Failed', code, {}, null, response && {headers: {}, ...response}));
  return (await createClient(adapter).send({url: '/me'})).error;
}

test('a request has the bearer token and a 15 s timeout', async () => {
  expect(await captureConfig({url: '/me'})).toMatchObject({timeout: 15000, headers: {Authorization: 'Bearer secret'}});
});

test('a FormData body is sent as multipart', async () => {
  const body = new FormData();
  const config = await captureConfig({url: '/imports', method: 'POST', body});
  expect(config.data).toBe(body);
  expect(config.headers['Content-Type']).toBe('multipart/form-data');
});

test("the API's error keeps its code, message and fields", async () => {
  const data = {code: 'invalid', message: 'Check the form.', fields: {name: 'Enter a name.'}};
  expect(await captureError('ERR_BAD_REQUEST', {status: 400, data})).toEqual({status: 400, ...data});
});

test.each([
  ['a timeout', 'ECONNABORTED', undefined, {status: null, code: 'timeout'}],
  ['no network', 'ERR_NETWORK', undefined, {status: null, code: 'offline'}],
  ["a proxy's 502", 'ERR_BAD_RESPONSE', {status: 502, data: '<html>'}, {status: null, code: 'offline'}],
  ["a proxy's 403", 'ERR_BAD_REQUEST', {status: 403, data: '<html>'}, {status: 403, code: 'forbidden'}],
  ['a 500 without a body', 'ERR_BAD_RESPONSE', {status: 500, data: ''}, {status: 500, code: 'server_error'}],
])('%s has a message for users', async (_, code, response, expectedError) => {
  expect(await captureError(code, response)).toEqual({
    ...expectedError,
    message: expect.stringMatching(/\.$/),
    fields: {},
  });
});

test('a download source has the full URL and the token', () => {
  expect(createClient().getSource('/exports/1', {format: 'csv'})).toEqual({
    uri: `${API_URL}/exports/1?format=csv`,
    headers: {Authorization: 'Bearer secret'},
  });
});
