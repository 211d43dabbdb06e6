const {expect} = require('@playwright/test');

const API_PREFIX = '/api';
const SERVER_ERROR = {code: 'server_error', message: 'Something went wrong on our side. Please try again.'};

const isApiUrl = (url) => url.pathname.startsWith(`${API_PREFIX}/`);

/** `endpoint` is a method and a path in which `*` stands for one segment, as in `GET /patients/*`. */
function matchesEndpoint(request, endpoint) {
  const actual = `${request.method()} ${new URL(request.url()).pathname.slice(API_PREFIX.length)}`;
  return new RegExp(`^${endpoint.replaceAll('*', '[^/]+')}$`).test(actual);
}

/** Returns controls that force the loading, error, empty and offline states of `page`. */
function createNetworkControls(page) {
  const pendingRequests = new Set();
  const heldRoutes = [];
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  const intercept = (endpoint, handleRoute) =>
    page.route(isApiUrl, (route) =>
      matchesEndpoint(route.request(), endpoint) ? handleRoute(route) : route.fallback(),
    );
  const respond = (endpoint, json, status = 200) => intercept(endpoint, (route) => route.fulfill({status, json}));

  // Chromium resets navigator.onLine on a reload, even in offline mode.
  const reportOffline = () => page.evaluate(() => window.fakeDevice.controls.setOnline(false));

  return {
    respond,
    hold: (endpoint) =>
      intercept(endpoint, (route) => {
        heldRoutes.push(route);
        pendingRequests.delete(route.request());
      }),
    // `unrouteAll` sends held requests on to the API. `abort` rejects for a request that `restore` already released.
    abortHeldRequests: () => Promise.allSettled(heldRoutes.splice(0).map((route) => route.abort())),
    fail: (endpoint) => respond(endpoint, SERVER_ERROR, 500),
    returnEmptyList: (endpoint) => respond(endpoint, {results: [], count: 0, next: null}),
    editResponse: (endpoint, editBody) =>
      intercept(endpoint, async (route) => {
        const response = await route.fetch();
        await route.fulfill({response, json: editBody(await response.json())});
      }),
    async goOffline() {
      // A phone holds the app's bundle, so `page.reload()` must still load it. `route.fetch` ignores offline mode.
      await page.route('**', async (route) =>
        isApiUrl(new URL(route.request().url()))
          ? route.abort('internetdisconnected')
          : route.fulfill({response: await route.fetch()}),
      );
      await page.context().setOffline(true);
      page.on('load', reportOffline);
    },
    async restore() {
      await page.unrouteAll({behavior: 'ignoreErrors'});
      await page.context().setOffline(false);
      page.off('load', reportOffline);
      await page.evaluate(() => window.fakeDevice?.controls.setOnline(true));
    },
    waitUntilIdle: () =>
      expect.poll(() => [...pendingRequests].map((request) => request.url()), {intervals: [50]}).toEqual([]),
  };
}

module.exports = {createNetworkControls};
