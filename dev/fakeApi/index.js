import {createAccountRoutes} from './accountRoutes';
import {createAdapter, createTimeoutError} from './adapter';
import {createBookingRoutes} from './bookingRoutes';
import {createData} from './data';
import {createMessageRoutes} from './messageRoutes';
import {createPlanRoutes} from './planRoutes';
import {createSlotTakenError, createUnauthorizedError} from './responses';

const FAILURES = {409: createSlotTakenError, 401: createUnauthorizedError, timeout: createTimeoutError};

/** Returns `{adapter, routes, data, failNextRequest}`. README.md in this directory describes them. */
export function createFakeApi() {
  const data = createData();
  const routes = [createAccountRoutes, createBookingRoutes, createMessageRoutes, createPlanRoutes].flatMap(
    (createRoutes) => createRoutes(data),
  );
  const pendingFailures = [];

  function handleRequest(route, request) {
    const failureIndex = pendingFailures.findIndex(
      ({endpoint}) => !endpoint || endpoint === `${route.method} ${route.path}`,
    );
    if (failureIndex >= 0) {
      throw pendingFailures.splice(failureIndex, 1)[0].createError();
    }
    const account = data.accounts.find(({email}) => email === request.token);
    if (!account && !route.isPublic) {
      throw createUnauthorizedError();
    }
    return route.handle({...request, account});
  }

  return {
    adapter: createAdapter(routes.map((route) => ({...route, handle: (request) => handleRequest(route, request)}))),
    routes,
    data,
    failNextRequest(failure, endpoint) {
      if (!(failure in FAILURES)) {
        throw new RangeError(`failure must be one of ${Object.keys(FAILURES).join(', ')}, got ${failure}`);
      }
      pendingFailures.push({createError: FAILURES[failure], endpoint});
    },
  };
}
