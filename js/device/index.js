import {calendar} from './calendar';
import {createFiles} from './files';
import {keychain} from './keychain';
import {createNetwork} from './network';
import {createNotifications} from './notifications';
import {ownerAuthentication} from './ownerAuthentication';
import {phone} from './phone';
import {random} from './random';
import {sharing} from './sharing';
import {storage} from './storage';

/** Returns the phone's adapters. Call it once, outside React. dev/fakeDevice/README.md documents their contract. */
export function createDevice() {
  return {
    calendar,
    files: createFiles(),
    keychain,
    network: createNetwork(),
    notifications: createNotifications(),
    ownerAuthentication,
    phone,
    random,
    sharing,
    storage,
  };
}
