import {useSession} from './SessionContext';

/**
 * Returns the id of the patient for whom the patient screens act: the chosen dependant, else the member's own record,
 * else their first dependant. It is null for a guardian who has neither a record nor a dependant.
 */
export function usePatientId() {
  const {member, dependants, chosenPatientId} = useSession();
  const isDependantChosen = dependants.some(({patientId}) => patientId === chosenPatientId);
  return isDependantChosen ? chosenPatientId : (member.patientId ?? dependants[0]?.patientId ?? null);
}

/** Returns the entry of `GET /me` for `patientId`, or undefined if that patient is not the member's dependant. */
export function useDependant(patientId) {
  return useSession().dependants.find((dependant) => dependant.patientId === patientId);
}
