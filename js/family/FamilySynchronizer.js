import {useEffect, useRef} from 'react';
import {useDispatch} from 'react-redux';
import {evictPatients} from '../api/cache/querySynchronization';
import {useSnackbar} from '../components';
import {dismissPatientNotifications} from '../notifications/synchronization';
import {useDevice} from '../utilities/DeviceContext';
import {useSession} from '../utilities/SessionContext';

const getPatientIds = (dependants) => dependants.map(({patientId}) => patientId);

// A merge of duplicate records gives a dependant another patient id.
const isSamePerson = (first, second) =>
  first.guardianshipId === second.guardianshipId ||
  (first.fullName === second.fullName && first.dateOfBirth === second.dateOfBirth);

/**
 * Erases what the phone holds about a dependant when access to them, or to their care, ends. A session starts from
 * the cached `GET /me`, so this also covers a change that was made while the app was closed.
 */
export function FamilySynchronizer() {
  const {dependants} = useSession();
  const device = useDevice();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const previousDependants = useRef(dependants);

  useEffect(() => {
    const findCurrent = ({patientId}) => dependants.find((dependant) => dependant.patientId === patientId);
    const removed = previousDependants.current.filter((previous) => !findCurrent(previous));
    const restricted = previousDependants.current.filter(
      (previous) => previous.canReadCare && findCurrent(previous)?.canReadCare === false,
    );
    previousDependants.current = dependants;

    if (removed.length + restricted.length > 0) {
      dispatch(evictPatients(getPatientIds([...removed, ...restricted])));
    }
    if (removed.length > 0) {
      dismissPatientNotifications(device, getPatientIds(removed));
    }
    const names = removed
      .filter((previous) => !dependants.some((dependant) => isSamePerson(previous, dependant)))
      .map(({fullName}) => fullName);
    if (names.length > 0) {
      showSnackbar(`${names.join(' and ')} ${names.length === 1 ? 'is' : 'are'} no longer on your account`);
    }
  }, [dependants, device, dispatch, showSnackbar]);

  return null;
}
