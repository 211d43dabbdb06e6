import {useGetUnreadCountQuery} from '../api/generatedApi';
import {usePatientId} from '../utilities/usePatientId';
import {ComposeMessageScreen} from './ComposeMessageScreen';
import {InboxScreen} from './InboxScreen';
import {MessageScreen} from './MessageScreen';
import {SentMessagesScreen} from './SentMessagesScreen';

function useUnreadCount() {
  const patientId = usePatientId();
  const counts = useGetUnreadCountQuery({patientId}, {skip: !patientId}).currentData;
  return counts && counts.unreadCount + counts.otherUnreadCount;
}

export const tabs = [
  {name: 'MessagesTab', component: InboxScreen, roles: ['patient'], useBadgeCount: useUnreadCount},
  {name: 'MessagesTab', component: SentMessagesScreen, roles: ['admin']},
];

export const screens = [
  {name: 'Message', component: MessageScreen, title: 'Message', roles: ['patient', 'admin']},
  {name: 'ComposeMessage', component: ComposeMessageScreen, title: 'New message', roles: ['admin']},
];
