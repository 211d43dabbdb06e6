import {ApiError, createAdapter} from '../dev/fakeApi/adapter';
import {operations} from './openApi';

export {ApiError, createNetworkError, createTimeoutError} from '../dev/fakeApi/adapter';

/**
 * Returns `{adapter, stub, getRequests}`. `initialStubs` maps an operation id to a response body, to an error, or to a
 * function of `{params, query, body, token}` that returns either. An operation without a stub responds 404.
 */
export function createStubApi(initialStubs = {}) {
  const stubs = {};
  const requests = [];

  function stub(nextStubs) {
    expect(operations.map(({operationId}) => operationId)).toEqual(expect.arrayContaining(Object.keys(nextStubs)));
    Object.assign(stubs, nextStubs);
  }

  async function handleRequest(operationId, request) {
    requests.push({operationId, ...request});
    if (!(operationId in stubs)) {
      throw new ApiError(404, 'not_found', `No stub for operationId=${operationId}`);
    }
    const result = typeof stubs[operationId] === 'function' ? await stubs[operationId](request) : stubs[operationId];
    if (result instanceof Error) {
      throw result;
    }
    return result;
  }

  stub(initialStubs);
  return {
    adapter: createAdapter(
      operations.map((operation) => ({
        ...operation,
        handle: (request) => handleRequest(operation.operationId, request),
      })),
    ),
    stub,
    getRequests: (operationId) => requests.filter((request) => request.operationId === operationId),
  };
}
