import {useDeclineOfferMutation} from '../api/generatedApi';
import {Button, ListRow, Notice, RowGroup, useMutationFeedback} from '../components';
import {formatDateTime, getDateInZone} from '../utilities/DateTime';
import {formatDate, formatMonthDay} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {JoinWaitlistRow} from './JoinWaitlistRow';
import {OfferCard} from './OfferCard';
import {useLeaveWaitlist} from './useWaitlist';

const LEAVE_DIALOG = {
  title: 'Leave the waitlist?',
  message: 'You’ll lose your place in line. Your appointments stay as they are.',
  confirmLabel: 'Yes, leave',
  cancelLabel: 'Stay on it',
};

/** 'Before Thu, Jan 14 · 10:15 AM', 'From Jan 4, 2027' or 'First time that opens' */
export function describeTimeRange({appointmentStartAt, fromDate}, timeZone) {
  if (appointmentStartAt) {
    return `Before ${formatDateTime(appointmentStartAt, timeZone)}`;
  }
  return fromDate ? `From ${formatDate(fromDate)}` : 'First time that opens';
}

function TakenNotice({offers}) {
  const runMutation = useMutationFeedback();
  const [declineOffer] = useDeclineOfferMutation();
  const dismissOffers = () => offers.forEach(({id}) => runMutation(declineOffer({offerId: id})));
  return (
    <Notice
      tone="warning"
      title="That time was just taken"
      message="You’re still on the waitlist."
      action={{label: 'OK', onPress: dismissOffers}}
    />
  );
}

/** The open offers of `entries`, or else the news that an offered time has been taken. */
export function WaitlistOffers({entries = []}) {
  const offers = entries.flatMap((entry) => entry.offers.map((offer) => ({entry, offer})));
  const openOffers = offers.filter(({offer}) => offer.isOpen);
  if (openOffers.length === 0 && offers.length > 0) {
    return <TakenNotice offers={offers.map(({offer}) => offer)} />;
  }
  return openOffers.map((props) => <OfferCard key={props.offer.id} {...props} />);
}

export function WaitlistStatus({entries = []}) {
  const {timeZone} = useSession();
  const leaveWaitlist = useLeaveWaitlist();

  // It returns no promise: the button would show as busy for as long as the dialog is open.
  function handleLeave(entry) {
    leaveWaitlist(entry, LEAVE_DIALOG, 'You’ve left the waitlist');
  }

  return (
    entries.length > 0 && (
      <RowGroup>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            icon="bell-check-outline"
            title="On the waitlist"
            subtitle={[
              entry.appointmentId ? describeTimeRange(entry, timeZone) : entry.serviceName,
              entry.optometristName ?? 'Any optometrist',
            ].join('\n')}
            trailing={
              <Button
                compact
                variant="text"
                label="Leave"
                aria-label={`Leave the waitlist for ${entry.serviceName}`}
                requiresConnection
                onPress={() => handleLeave(entry)}
              />
            }
          />
        ))}
      </RowGroup>
    )
  );
}

/** Offers the waitlist for `appointment`, if it can be moved and `entries` have loaded and lack it. */
export function EarlierTimePrompt({appointment, entries}) {
  const {timeZone} = useSession();
  const {id: appointmentId, optometristId, optometristName, canReschedule} = appointment;
  if (!canReschedule || !entries || entries.some((entry) => entry.appointmentId === appointmentId)) {
    return null;
  }
  return (
    <JoinWaitlistRow
      title="Want an earlier time?"
      subtitle={`Hear of openings before ${formatMonthDay(getDateInZone(appointment.startAt, timeZone))}`}
      visit={{appointmentId, optometristId, optometristName}}
    />
  );
}
