import {APPOINTMENT_STATUSES, Chip} from '../components';
import {getDateInZone} from '../utilities/DateTime';
import {formatMonthDay} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';

/** The status of `plan.followUp.visit`, with its date when that is not the follow-up date. */
export function FollowUpVisitChip({plan}) {
  const {timeZone} = useSession();
  const {status, startAt} = plan.followUp.visit;
  const {label, ...appearance} = APPOINTMENT_STATUSES[status];
  const date = getDateInZone(startAt, timeZone);
  return <Chip {...appearance} label={date === plan.followUpDate ? label : `${label} · ${formatMonthDay(date)}`} />;
}
