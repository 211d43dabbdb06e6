import {EmptyState, Notice, PagedList, SkeletonList} from '../components';
import {PatientScreen} from '../family/PatientScreen';
import {useSession} from '../utilities/SessionContext';
import {useDependant, usePatientId} from '../utilities/usePatientId';
import {MessageRow} from './MessageRow';
import {useMessagePages} from './useMessagePages';

export function InboxScreen() {
  const {practice} = useSession();
  const patientId = usePatientId();
  const dependant = useDependant(patientId);
  const query = useMessagePages({patientId}, {skip: !patientId});
  return (
    <PatientScreen showsUnreadCounts title="Messages" eyebrow={practice.name} scroll={false}>
      <PagedList
        query={query}
        header={
          dependant?.canReadCare === false && (
            <Notice
              tone="neutral"
              icon="lock-outline"
              message={`Messages written just for ${dependant.fullName} aren’t shared with you.`}
            />
          )
        }
        renderItem={(message) => <MessageRow message={message} />}
        skeleton={<SkeletonList hasAvatar />}
        empty={
          <EmptyState
            icon="email-outline"
            title="No messages yet"
            message="Booking confirmations and news from your practice will appear here."
          />
        }
      />
    </PatientScreen>
  );
}
