import {createNamespace} from './namespace';

export function createFakePermissions(store) {
  const states = createNamespace(store, 'permissions');
  const deniedRequests = new Set();
  const getState = (capability) => states.get(capability) ?? 'undetermined';

  return {
    getState,
    setState: states.set,
    denyRequest: (capability) => deniedRequests.add(capability),
    /** Like a phone, prompts only while the state is undetermined. */
    request(capability) {
      if (getState(capability) === 'undetermined') {
        states.set(capability, deniedRequests.has(capability) ? 'denied' : 'granted');
      }
      return getState(capability);
    },
  };
}
