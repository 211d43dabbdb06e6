import {useListReassignmentCandidatesQuery, useUpdateAppointmentMutation} from '../api/generatedApi';
import {
  Chip,
  EmptyState,
  ListRow,
  QueryState,
  RowGroup,
  Sheet,
  SkeletonList,
  Text,
  useMutationFeedback,
} from '../components';
import {OptometristAvatar} from '../practice/optometrists/OptometristAvatar';
import {useConnection} from '../utilities/ConnectionContext';
import {formatDateTime} from '../utilities/DateTime';
import {joinDetails} from '../utilities/Formatting';
import {useSession} from '../utilities/SessionContext';
import {usePendingCallback} from '../utilities/usePendingCallback';
import {useVisitSubmission} from './useAppointmentChanges';

const CANDIDATE_STATES = {
  free: {label: 'Free', tone: 'success'},
  outside_hours: {label: 'Not working', tone: 'warning'},
  busy: {label: 'Busy', tone: 'neutral'},
};

/** Gives `appointment` to another optometrist at the same time. */
export function ReassignSheet({appointment, onClose, onReassign = onClose}) {
  const {timeZone} = useSession();
  const {isOffline} = useConnection();
  const appointmentId = appointment.id;
  const query = useListReassignmentCandidatesQuery({appointmentId});
  const [updateAppointment] = useUpdateAppointmentMutation();
  const submitVisit = useVisitSubmission();
  const runMutation = useMutationFeedback();

  const [reassignVisit, isSaving] = usePendingCallback(async ({optometristId, optometristName}) => {
    const result = await submitVisit((extraFields) =>
      updateAppointment({appointmentId, patchedAppointmentChangeRequest: {optometristId, ...extraFields}}),
    );
    if (result && !(await runMutation(result, `Reassigned to ${optometristName}`)).error) {
      onReassign();
    }
  });

  return (
    <Sheet title="Reassign visit" onClose={onClose}>
      <Text color="textSecondary">
        {joinDetails(appointment.patientName, formatDateTime(appointment.startAt, timeZone))}
      </Text>
      <QueryState
        compact
        query={query}
        skeleton={<SkeletonList rowCount={2} />}
        empty={
          <EmptyState
            compact
            icon="account-off-outline"
            title="No one else offers this service"
            message={`An admin can add ${appointment.serviceName} to another optometrist’s profile.`}
          />
        }
      >
        {({results}) => (
          <RowGroup>
            {results.map((candidate) => (
              <ListRow
                key={candidate.optometristId}
                title={candidate.optometristName}
                leading={<OptometristAvatar optometristId={candidate.optometristId} name={candidate.optometristName} />}
                chip={<Chip {...CANDIDATE_STATES[candidate.state]} />}
                disabled={isOffline || isSaving || candidate.state === 'busy'}
                onPress={() => reassignVisit(candidate)}
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </Sheet>
  );
}
