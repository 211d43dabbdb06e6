import {TurboModuleRegistry} from 'react-native';

const DEFAULT_DEVELOPMENT_URL = 'http://localhost:8000';
const LOOPBACK_HOST_PATTERN = /\/\/(localhost|127\.0\.0\.1)(?=[:/]|$)/;

/** Returns the host from which the phone loaded the bundle, or undefined for an embedded bundle. */
function getMetroHost() {
  const {scriptURL} = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  return scriptURL?.match(/^https?:\/\/([^:/]+)/)?.[1];
}

/** Returns the API's base URL without a trailing slash. `configuredUrl` is the API_URL setting. */
export function resolveApiUrl({configuredUrl = '', isDebugBuild}) {
  const url = configuredUrl.trim().replace(/\/+$/, '');
  if (isDebugBuild) {
    // On a phone or an emulator, loopback is not the development machine. Metro's host is.
    return (url || DEFAULT_DEVELOPMENT_URL).replace(LOOPBACK_HOST_PATTERN, `//${getMetroHost() ?? 'localhost'}`);
  }
  if (!url.startsWith('https://')) {
    throw new Error(`API_URL must start with https:// in a release build, got "${configuredUrl}"`);
  }
  return url;
}
