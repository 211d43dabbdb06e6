import {isConnectionError} from '../api/errors';
import {useGetPrescriptionQuery} from '../api/generatedApi';
import {createPagedQuery} from '../api/pagedQuery';

export const usePrescriptionPages = createPagedQuery('listPrescriptions');

/** Loads one prescription. Offline, an uncached one falls back to its row in the cached list of `patientId`. */
export function usePrescription({prescriptionId, patientId}) {
  const query = useGetPrescriptionQuery({prescriptionId});
  const needsFallback = Boolean(patientId) && !query.currentData && isConnectionError(query.error);
  const listQuery = usePrescriptionPages({patientId}, {skip: !needsFallback});
  return needsFallback
    ? {...query, currentData: listQuery.currentData?.results.find(({id}) => id === prescriptionId)}
    : query;
}
