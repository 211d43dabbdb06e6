import {useShareDownload} from '../components';
import {getToday} from '../utilities/DateTime';
import {useSession} from '../utilities/SessionContext';

const ERROR_MESSAGES = {
  404: 'This record is no longer available.',
  429: 'That’s too many exports in a row. Try again in an hour.',
  default: 'Couldn’t export the record. Try again.',
};

/** Returns a function that shares the FHIR bundle of a `patientId`. */
export function useRecordExport() {
  const {timeZone} = useSession();
  const shareDownload = useShareDownload();

  return (patientId) =>
    shareDownload({
      path: `/patients/${patientId}/export`,
      // A file's name shows in notifications and lists of recent files, so it names nobody.
      fileName: `Eye care record ${getToday(timeZone)}.fhir.json`,
      // Phones offer few apps for application/fhir+json.
      mimeType: 'application/json',
      errorMessages: ERROR_MESSAGES,
    });
}
