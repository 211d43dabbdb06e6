import {useAcceptOfferMutation, useDeclineOfferMutation} from '../api/generatedApi';
import {Button, Card, Chip, Column, Notice, Row, Text, useMutationFeedback} from '../components';
import {createStyles} from '../theme';
import {formatDateTime} from '../utilities/DateTime';
import {joinDetails} from '../utilities/Formatting';
import {useSession} from '../utilities/SessionContext';

export function OfferCard({entry, offer}) {
  const styles = useStyles();
  const {timeZone} = useSession();
  const runMutation = useMutationFeedback();
  const [acceptOffer, acceptance] = useAcceptOfferMutation();
  const [declineOffer, refusal] = useDeclineOfferMutation();
  const {appointmentStartAt, serviceName} = entry;
  const offerId = offer.id;
  const isAnswered = acceptance.isSuccess || refusal.isSuccess;
  const successMessage = appointmentStartAt ? 'Appointment moved' : 'Appointment booked';

  return (
    <Card style={styles.card}>
      <Row wrap>
        <Chip
          tone="primary"
          icon="bell-ring-outline"
          label={appointmentStartAt ? 'Earlier time' : 'A time has opened'}
        />
      </Row>
      <Column gap="xs">
        <Text variant="headline">{formatDateTime(offer.startAt, timeZone)}</Text>
        <Text>{joinDetails(serviceName, offer.optometristName)}</Text>
        <Text variant="secondary">
          {appointmentStartAt ? `Instead of ${formatDateTime(appointmentStartAt, timeZone)}. ` : ''}
          It goes to whoever takes it first.
        </Text>
      </Column>
      {offer.isInsideCutoff && <Notice message="This is soon, so you won’t be able to change it in the app." />}
      <Row wrap>
        <Button
          compact
          label="Take this time"
          requiresConnection
          disabled={isAnswered || refusal.isLoading}
          style={styles.button}
          onPress={() => runMutation(acceptOffer({offerId}), successMessage)}
        />
        <Button
          compact
          variant="tonal"
          label="No thanks"
          requiresConnection
          disabled={isAnswered || acceptance.isLoading}
          style={styles.button}
          onPress={() => runMutation(declineOffer({offerId}), 'You’re still on the waitlist')}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({card: {borderColor: colors.primary}, button: {flexGrow: 1}}));
