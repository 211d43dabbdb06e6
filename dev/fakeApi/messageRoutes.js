import {createId, getNow} from './data';
import {buildPage, findById} from './responses';

export function createMessageRoutes(data) {
  function sendMessage({body: {id = createId(), recipientPatientId, subject, body}}) {
    const recipientName = recipientPatientId && data.patient.fullName;
    data.messages.unshift({
      id,
      kind: recipientPatientId ? 'direct' : 'broadcast',
      recipientPatientId,
      appointmentId: null,
      subject,
      body,
      sentAt: getNow(),
      readAt: null,
      delivery: {recipientName, senderName: data.practice.name, recipientCount: 1, readCount: 0},
    });
    return data.messages[0];
  }

  function markMessageRead({params}) {
    const message = findById(data.messages, params.messageId);
    message.readAt ??= getNow();
    message.delivery.readCount = 1;
  }

  const getUnreadCount = () => ({unreadCount: data.messages.filter(({readAt}) => !readAt).length, otherUnreadCount: 0});

  return [
    {method: 'GET', path: '/messages', status: 200, handle: () => buildPage(data.messages)},
    {method: 'POST', path: '/messages', status: 201, handle: sendMessage},
    {method: 'GET', path: '/messages/audience', status: 200, handle: () => ({recipientCount: 1, accountCount: 1})},
    {method: 'GET', path: '/messages/unread-count', status: 200, handle: getUnreadCount},
    {
      method: 'GET',
      path: '/messages/{messageId}',
      status: 200,
      handle: ({params}) => findById(data.messages, params.messageId),
    },
    {method: 'POST', path: '/messages/{messageId}/read', status: 204, handle: markMessageRead},
    {method: 'GET', path: '/notifications', status: 200, handle: () => ({pushes: [], reminders: []})},
  ];
}
