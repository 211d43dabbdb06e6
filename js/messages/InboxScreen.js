import {EmptyState, PagedList, Screen, SkeletonList} from '../components';
import {useSession} from '../utilities/SessionContext';
import {usePatientId} from '../utilities/usePatientId';
import {MessageRow} from './MessageRow';
import {useMessagePages} from './useMessagePages';

export function InboxScreen() {
  const {practice} = useSession();
  const query = useMessagePages({patientId: usePatientId()});
  return (
    <Screen large title="Messages" eyebrow={practice.name} scroll={false}>
      <PagedList
        query={query}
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
    </Screen>
  );
}
