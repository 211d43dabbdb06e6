import {useLeaveWaitlistMutation, useListWaitlistEntriesQuery} from '../api/generatedApi';
import {useRefetchOnFocus} from '../api/useRefetchOnFocus';
import {useConfirm, useMutationFeedback} from '../components';

/** Returns the patient's waitlist entries, which fit in one page, or undefined until they have loaded. */
export function useWaitlistEntries(patientId) {
  const query = useListWaitlistEntriesQuery({patientId}, {skip: !patientId});
  useRefetchOnFocus(query);
  return query.currentData?.results;
}

/** Returns `leaveWaitlist(entry, dialog, successMessage)`, which first asks with the `useConfirm` options `dialog`. */
export function useLeaveWaitlist() {
  const confirm = useConfirm();
  const runMutation = useMutationFeedback();
  const [deleteEntry] = useLeaveWaitlistMutation();

  return async function leaveWaitlist(entry, dialog, successMessage) {
    if (await confirm({destructive: true, ...dialog})) {
      await runMutation(deleteEntry({entryId: entry.id}), successMessage);
    }
  };
}
