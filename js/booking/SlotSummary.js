import {Notice, Row, Text} from '../components';
import {countMinutesBetween, formatDateTime} from '../utilities/DateTime';
import {formatCount, formatDuration} from '../utilities/Formatting';
import {useSession} from '../utilities/SessionContext';

export function SlotTakenNotice() {
  return <Notice tone="error" message="That time was just taken" />;
}

export function CutoffNotice() {
  const {practice} = useSession();
  const cutoff = formatCount(practice.cancelCutoffHours, 'hour');
  return (
    <Notice
      tone="warning"
      message={`This visit is within ${cutoff}. To move or cancel it afterwards, you’ll need to contact the practice.`}
    />
  );
}

/** The selection of `picker`, a `useSlotPicker` result, or the notice that it is no longer open. */
export function SlotSummary({picker}) {
  const {timeZone} = useSession();
  if (picker.isSlotTaken) {
    return <SlotTakenNotice />;
  }
  if (!picker.slot) {
    return null;
  }
  const {startAt, endAt} = picker.slot;
  return (
    <Row wrap justify="space-between" aria-live="polite">
      <Text variant="bodyStrong">{formatDateTime(startAt, timeZone)}</Text>
      <Text color="textSecondary">{formatDuration(countMinutesBetween(startAt, endAt))}</Text>
    </Row>
  );
}
