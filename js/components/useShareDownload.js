import {useDevice} from '../utilities/DeviceContext';
import {useSession} from '../utilities/SessionContext';
import {useSnackbar} from './Snackbar';

/**
 * Returns a function that downloads the API's `path` and opens the share sheet.
 * `errorMessages` maps an HTTP status, or `default`, to the message that a failure shows.
 */
export function useShareDownload() {
  const {files} = useDevice();
  const {getAuthenticatedSource} = useSession();
  const showSnackbar = useSnackbar();

  return async function shareDownload({path, fileName, mimeType, errorMessages}) {
    const {uri, headers} = getAuthenticatedSource(path);
    try {
      await files.shareDownload({url: uri, headers, fileName, mimeType});
    } catch (error) {
      showSnackbar(errorMessages[error.status] ?? errorMessages.default, {tone: 'error'});
    }
  };
}
