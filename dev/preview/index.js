import {AppRegistry} from 'react-native';
import {enableScreens} from 'react-native-screens';
import {App} from '../../js/App';
import {createFakeApi} from '../fakeApi';
import {createFakeDevice} from '../fakeDevice';
import {emulateFontScale} from './fontScale';
import {loadFonts} from './fonts';
import {mirrorTokenToCookie} from './imageToken';

const searchParams = new URLSearchParams(window.location.search);
if (searchParams.has('fontScale')) {
  emulateFontScale(Number(searchParams.get('fontScale')));
}

// On by default on a phone. Without it, inactive tabs stay visible to the keyboard and to tests.
enableScreens();

const fakeApi = searchParams.has('fakeApi') ? createFakeApi() : undefined;
// The fake API has a store of its own, so that using it does not end a session with the real server.
const device = createFakeDevice({store: fakeApi ? window.sessionStorage : window.localStorage, browserWindow: window});
mirrorTokenToCookie(device.keychain);
// For the browser console and the Playwright tests.
window.fakeDevice = device;
window.fakeApi = fakeApi;

AppRegistry.registerComponent('Fovea', () => App);
loadFonts().then(() =>
  AppRegistry.runApplication('Fovea', {
    rootTag: document.getElementById('root'),
    initialProps: {device, apiUrl: `${window.location.origin}/api`, apiAdapter: fakeApi?.adapter},
  }),
);
