import {Button, Column, Notice, Row, SectionHeader, Sheet, Text} from '../components';
import {createStyles} from '../theme';
import {countMinutesBetween, formatDateTime, formatTime, formatTimeRange} from '../utilities/DateTime';
import {formatCount, formatDuration, joinDetails} from '../utilities/Formatting';
import {formatWeekdayDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {formatAffectedCount} from './TimeOffCard';

const SLOT_STEP_MINUTES = 15;
const LISTED_VISIT_COUNT = 3;

/** Joins consecutive slot `starts` into runs, one per line, such as '9:00 – 9:30 AM' or '11:15 AM'. */
function formatSlotStarts(starts, timeZone) {
  const runs = [];
  starts.forEach((startAt) => {
    const run = runs.at(-1);
    if (run && countMinutesBetween(run.last, startAt) === SLOT_STEP_MINUTES) {
      run.last = startAt;
    } else {
      runs.push({first: startAt, last: startAt});
    }
  });
  return runs
    .map(({first, last}) => (first === last ? formatTime(first, timeZone) : formatTimeRange(first, last, timeZone)))
    .join(',\n');
}

function SlotPreview({openSlots}) {
  const styles = useStyles();
  const {timeZone} = useSession();
  return (
    <Column gap="none">
      <SectionHeader title="Open times now" />
      <Text variant="secondary" style={styles.hint}>
        Start times for {openSlots.serviceName} ({formatDuration(openSlots.durationMin)})
      </Text>
      {openSlots.days.map(({date, starts}) => (
        <Row key={date} align="flex-start" gap="md" style={styles.day}>
          <Text variant="label">{formatWeekdayDate(date)}</Text>
          <Text variant="secondary" color={starts.length > 0 ? 'text' : undefined} align="right" style={styles.times}>
            {formatSlotStarts(starts, timeZone) || 'No open times'}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

function AffectedSummary({results, count}) {
  const {timeZone} = useSession();
  const lines = results
    .slice(0, LISTED_VISIT_COUNT)
    .map((visit) => joinDetails(visit.patientName, formatDateTime(visit.startAt, timeZone)));
  const remainder = count > lines.length ? [`and ${count - lines.length} more`] : [];
  return (
    <Notice
      tone="warning"
      title={`${formatAffectedCount(count)} outside working time`}
      message={[...lines, ...remainder].join('\n')}
    />
  );
}

/** What an availability save changed: the `effects` in its response. */
export function SaveResultSheet({title, effects, onReview, onClose}) {
  const {openSlots, affectedAppointments} = effects;
  const {count} = affectedAppointments;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        count > 0 ? (
          <Button label={`Review ${formatCount(count, 'visit')}`} onPress={onReview} />
        ) : (
          <Button label="Done" onPress={onClose} />
        )
      }
    >
      {count > 0 ? (
        <AffectedSummary {...affectedAppointments} />
      ) : (
        <Notice tone="success" message="No booked visits are affected." />
      )}
      {openSlots ? (
        <SlotPreview openSlots={openSlots} />
      ) : (
        <Notice message="Patients can book these hours once the profile is active and offers a service." />
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  hint: {paddingBottom: spacing.sm},
  day: {paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider},
  times: {flex: 1},
}));
