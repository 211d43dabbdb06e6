import {API_URL} from '@env';
import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './js/App';
import {createDevice} from './js/device';
import {resolveApiUrl} from './js/device/apiUrl';

const apiUrl = resolveApiUrl({configuredUrl: API_URL, isDebugBuild: __DEV__});
const device = createDevice();

function Root() {
  return <App device={device} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
