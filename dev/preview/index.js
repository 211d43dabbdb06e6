import {AppRegistry} from 'react-native';
import {enableScreens} from 'react-native-screens';
import {App} from '../../js/App';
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

const device = createFakeDevice({store: window.localStorage, browserWindow: window});
mirrorTokenToCookie(device.keychain);
// For the browser console and the Playwright tests.
window.fakeDevice = device;

AppRegistry.registerComponent('Fovea', () => App);
loadFonts().then(() =>
  AppRegistry.runApplication('Fovea', {
    rootTag: document.getElementById('root'),
    initialProps: {device, apiUrl: `${window.location.origin}/api`},
  }),
);
