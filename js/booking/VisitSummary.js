import {Avatar, ListRow, RowGroup, Text} from '../components';
import {OptometristAvatar} from '../practice/optometrists/OptometristAvatar';
import {countMinutesBetween, formatTimeRange, getDateInZone} from '../utilities/DateTime';
import {formatDuration} from '../utilities/Formatting';
import {formatLongDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {useDependant} from '../utilities/usePatientId';

const AVATAR_SIZE = 40;

function RowIcon({name}) {
  return <Avatar icon={name} tone="primary" size={AVATAR_SIZE} />;
}

/** When, what, with whom and where. `visit` is an appointment, or the same fields of one that is not booked yet. */
export function VisitSummary({visit: {patientId, startAt, endAt, serviceName, optometristId, optometristName}}) {
  const {practice, timeZone} = useSession();
  const dependant = useDependant(patientId);
  return (
    <RowGroup>
      {dependant && (
        <ListRow
          leading={<Avatar name={dependant.fullName} size={AVATAR_SIZE} />}
          title={dependant.fullName}
          subtitle="Patient"
        />
      )}
      <ListRow leading={<RowIcon name="calendar-outline" />} title={formatLongDate(getDateInZone(startAt, timeZone))}>
        <Text variant="bodyStrong" color="primary">
          {formatTimeRange(startAt, endAt, timeZone)}
        </Text>
      </ListRow>
      <ListRow
        leading={<RowIcon name="glasses" />}
        title={serviceName}
        subtitle={formatDuration(countMinutesBetween(startAt, endAt))}
      />
      {optometristId ? (
        <ListRow
          leading={<OptometristAvatar optometristId={optometristId} name={optometristName} size={AVATAR_SIZE} />}
          title={optometristName}
          subtitle="Optometrist"
        />
      ) : (
        <ListRow
          leading={<RowIcon name="lightning-bolt-outline" />}
          title="Any optometrist"
          subtitle="You’ll see who once it’s booked"
        />
      )}
      <ListRow leading={<RowIcon name="map-marker-outline" />} title={practice.name} subtitle={practice.address} />
    </RowGroup>
  );
}
