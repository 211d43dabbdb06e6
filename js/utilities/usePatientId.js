import {useSession} from './SessionContext';

/** Returns the id of the patient for whom the patient screens act. */
export function usePatientId() {
  return useSession().member.patientId;
}
