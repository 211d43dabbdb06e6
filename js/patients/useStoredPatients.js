import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {readStoredResponses} from '../api/cache/querySynchronization';
import {matchesWords, splitWords} from '../utilities/WordSearch';

/**
 * Returns the patients whose record is in the offline cache and whose name matches `searchText`, or undefined while
 * there is no stored record to offer. Without it, a record that was found by a search could not be reached offline.
 */
export function useStoredPatients({searchText, archived, isEnabled}) {
  const dispatch = useDispatch();
  const [patients, setPatients] = useState([]);

  useEffect(() => {
    if (isEnabled) {
      dispatch(readStoredResponses('getPatientRecord')).then((records) =>
        setPatients(records.map(({patient}) => patient)),
      );
    }
    return () => setPatients([]);
  }, [isEnabled, dispatch]);

  if (patients.length === 0) {
    return undefined;
  }
  const searchWords = splitWords(searchText);
  return patients.filter(
    (patient) => patient.archived === archived && matchesWords(splitWords(patient.fullName), searchWords),
  );
}
