import {createFakeCalendar} from './calendar';
import {createFakeFiles} from './files';
import {createMemoryStore, createNamespace} from './namespace';
import {createFakeNetwork} from './network';
import {createFakeNotifications} from './notifications';
import {createFakePermissions} from './permissions';

/** Returns a stand-in for `js/device`. README.md in this directory has the contract, the options and the controls. */
export function createFakeDevice({store = createMemoryStore(), browserWindow} = {}) {
  const secrets = createNamespace(store, 'keychain');
  const items = createNamespace(store, 'storage');
  const calendarEvents = createNamespace(store, 'calendar');
  const permissions = createFakePermissions(store);
  const network = createFakeNetwork(browserWindow);
  const notifications = createFakeNotifications(permissions);
  const files = createFakeFiles(browserWindow);
  const sharedTexts = [];
  const dialedNumbers = [];
  let ownerAuthenticationBehaviour = 'succeeds';

  return {
    keychain: {
      getSecret: async (name) => secrets.get(name),
      setSecret: async (name, value) => secrets.set(name, value),
      removeSecret: async (name) => secrets.remove(name),
    },
    storage: {
      getItem: async (key) => items.get(key),
      setItem: async (key, value) => items.set(key, value),
      removeItem: async (key) => items.remove(key),
      listKeys: async () => Object.keys(items.getAll()),
      clear: async () => items.clear(),
    },
    random: {
      getBytes: (byteCount) => global.crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    network: network.adapter,
    ownerAuthentication: {
      isAvailable: async () => ownerAuthenticationBehaviour !== 'unavailable',
      authenticate: async () => ownerAuthenticationBehaviour === 'succeeds',
    },
    notifications: notifications.adapter,
    calendar: createFakeCalendar(calendarEvents, permissions),
    files: files.adapter,
    sharing: {
      async shareText(content) {
        sharedTexts.push(content);
      },
    },
    phone: {
      async dial(phoneNumber) {
        dialedNumbers.push(phoneNumber);
        return true;
      },
    },
    controls: {
      setOnline: network.setOnline,
      setPermission: permissions.setState,
      denyPermissionRequest: permissions.denyRequest,
      setOwnerAuthentication(behaviour) {
        ownerAuthenticationBehaviour = behaviour;
      },
      tapNotification: notifications.tapNotification,
      queuePickedFile: files.queuePickedFile,
      failNextDownload: files.failNextDownload,
      getState: () => ({
        secrets: secrets.getAll(),
        storage: items.getAll(),
        ...notifications.getState(),
        calendarEvents: Object.values(calendarEvents.getAll()),
        sharedDownloads: [...files.sharedDownloads],
        sharedTexts: [...sharedTexts],
        dialedNumbers: [...dialedNumbers],
      }),
    },
  };
}
