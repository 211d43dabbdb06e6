import {Button, Card, Column, Icon, ListRow, Notice, SectionHeader, Text} from '../components';
import {useConnection} from '../utilities/ConnectionContext';
import {getToday} from '../utilities/DateTime';
import {formatCount} from '../utilities/Formatting';
import {useSession} from '../utilities/SessionContext';
import {formatTimeOff} from './timeOff';

/** '3 visits fall' or '1 visit falls', to be followed by where. */
export function formatAffectedCount(count) {
  return formatCount(count, 'visit falls', 'visits fall');
}

export function TimeOffCard({periods, onAdd, onEdit, onReview}) {
  const {timeZone} = useSession();
  const {isOffline} = useConnection();
  const today = getToday(timeZone);
  return (
    <Card>
      <Column gap="xs">
        <SectionHeader
          title="Time off"
          action={
            <Button
              variant="text"
              compact
              icon="plus"
              label="Add"
              aria-label="Add time off"
              requiresConnection
              onPress={onAdd}
            />
          }
        />
        {periods.length === 0 && (
          <Text variant="secondary">None planned. Add a holiday or a few hours away, and nobody can book them.</Text>
        )}
        {periods.map((timeOff) => (
          <Column key={timeOff.id} gap="none">
            <ListRow
              title={formatTimeOff(timeOff, today, timeZone)}
              subtitle={timeOff.note}
              trailing={isOffline ? null : <Icon name="pencil-outline" size={20} />}
              onPress={isOffline ? undefined : () => onEdit(timeOff)}
            />
            {timeOff.affectedCount > 0 && (
              <Notice
                tone="warning"
                message={`${formatAffectedCount(timeOff.affectedCount)} in this time`}
                action={{label: 'Review', onPress: onReview}}
              />
            )}
          </Column>
        ))}
      </Column>
    </Card>
  );
}
