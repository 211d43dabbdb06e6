import {useEffect, useState} from 'react';
import {useGetMessageQuery, useMarkMessageReadMutation} from '../api/generatedApi';
import {Avatar, Button, Card, Chip, Column, Divider, QueryState, Row, Screen, Skeleton, Text} from '../components';
import {useConnection} from '../utilities/ConnectionContext';
import {formatTime, getDateInZone} from '../utilities/DateTime';
import {joinDetails} from '../utilities/Formatting';
import {formatDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {usePatientId} from '../utilities/usePatientId';
import {getMessageAvatar, getReadStatus, getRecipientLabel} from './presentation';

function MessageSkeleton() {
  return (
    <Card>
      <Skeleton width="70%" height={28} />
      <Skeleton width="50%" height={44} />
      <Skeleton width="100%" height={96} />
    </Card>
  );
}

function MessageContent({message}) {
  const {practice, timeZone} = useSession();
  const {subject, body, sentAt, delivery} = message;
  return (
    <>
      {/* Focusable, so that a keyboard or a switch can scroll a long message. */}
      <Card tabIndex={0}>
        <Text variant="headline" role="heading">
          {subject}
        </Text>
        <Row gap="md">
          <Avatar size={44} {...getMessageAvatar(message)} />
          <Column flex={1} gap="none">
            <Text variant="bodyStrong">{delivery ? getRecipientLabel(message) : practice.name}</Text>
            <Text variant="secondary">
              {joinDetails(formatDate(getDateInZone(sentAt, timeZone)), formatTime(sentAt, timeZone))}
            </Text>
          </Column>
        </Row>
        <Divider bold />
        <Text selectable>{body}</Text>
      </Card>
      {delivery ? (
        <Card>
          <Row wrap>
            <Chip {...getReadStatus(message)} />
          </Row>
          <Text variant="secondary">Sent by {delivery.senderName}. Only reads in the app are counted.</Text>
        </Card>
      ) : null}
    </>
  );
}

export function MessageScreen({navigation, route}) {
  // A tapped notification can select another person while this screen is in the stack.
  const [initialPatientId] = useState(usePatientId() ?? undefined);
  const {messageId, patientId = initialPatientId} = route.params;
  const {isOffline} = useConnection();
  const query = useGetMessageQuery({messageId, patientId});
  const [markMessageRead] = useMarkMessageReadMutation();
  const {readAt, appointmentId} = query.currentData ?? {};
  const shouldMarkRead = readAt === null && !isOffline;

  useEffect(() => {
    if (shouldMarkRead) {
      markMessageRead({messageId, patientId});
    }
  }, [shouldMarkRead, markMessageRead, messageId, patientId]);

  return (
    <Screen
      title="Message"
      footer={
        appointmentId ? (
          <Button
            icon="calendar-month-outline"
            label="View appointment"
            onPress={() => navigation.navigate('AppointmentDetails', {appointmentId})}
          />
        ) : null
      }
    >
      <QueryState query={query} skeleton={<MessageSkeleton />}>
        {(message) => <MessageContent message={message} />}
      </QueryState>
    </Screen>
  );
}
