import {useDispatch} from 'react-redux';
import {isConnectionError} from '../api/errors';
import {verifySession} from '../api/verifySession';
import {useDevice} from '../utilities/DeviceContext';
import {useSession} from '../utilities/SessionContext';
import {useSnackbar} from './Snackbar';

// The status is undefined when there was no response.
const SESSION_STATUSES = [undefined, 401, 403];

/**
 * Returns a function that downloads the API's `path` and opens the share sheet.
 * `errorMessages` maps an HTTP status, or `default`, to the message that a failure shows.
 */
export function useShareDownload() {
  const dispatch = useDispatch();
  const {files} = useDevice();
  const {getAuthenticatedSource} = useSession();
  const showSnackbar = useSnackbar();

  return async function shareDownload({path, fileName, mimeType, errorMessages}) {
    const {uri, headers} = getAuthenticatedSource(path);
    try {
      await files.shareDownload({url: uri, headers, fileName, mimeType});
    } catch (error) {
      // A native download bypasses the HTTP client, which is what ends a session and detects the offline state.
      const needsVerification = SESSION_STATUSES.includes(error.status);
      const {error: sessionError} = needsVerification ? await dispatch(verifySession()) : {};
      const message = isConnectionError(sessionError) ? sessionError.message : errorMessages[error.status];
      showSnackbar(message ?? errorMessages.default, {tone: 'error'});
    }
  };
}
