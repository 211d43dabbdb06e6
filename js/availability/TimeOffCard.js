import {useState} from 'react';
import {Button, Card, Column, Icon, ListRow, Notice, SectionHeader, Sheet, Text} from '../components';
import {useConnection} from '../utilities/ConnectionContext';
import {getToday} from '../utilities/DateTime';
import {formatCount} from '../utilities/Formatting';
import {useSession} from '../utilities/SessionContext';
import {formatTimeOff} from './timeOff';

const MAX_CARD_ROW_COUNT = 10;

/** '3 visits fall' or '1 visit falls', to be followed by where. */
export function formatAffectedCount(count) {
  return formatCount(count, 'visit falls', 'visits fall');
}

function TimeOffRow({timeOff, onEdit, onReview}) {
  const {timeZone} = useSession();
  const {isOffline} = useConnection();
  return (
    <Column gap="none">
      <ListRow
        title={formatTimeOff(timeOff, getToday(timeZone), timeZone)}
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
  );
}

function AllTimeOffSheet({periods, onEdit, onReview, onClose}) {
  function editTimeOff(timeOff) {
    onClose();
    onEdit(timeOff);
  }

  function reviewVisits() {
    onClose();
    onReview();
  }

  const renderItem = ({item}) => <TimeOffRow timeOff={item} onEdit={editTimeOff} onReview={reviewVisits} />;
  return <Sheet title="Time off" list={{data: periods, renderItem}} onClose={onClose} />;
}

/** Shows the first of `periods`, and the rest in a virtualised list. One with affected visits is always shown. */
export function TimeOffCard({periods, onAdd, onEdit, onReview}) {
  const [showsAll, setShowsAll] = useState(false);
  const cardPeriods = periods.filter((timeOff, index) => index < MAX_CARD_ROW_COUNT || timeOff.affectedCount > 0);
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
        {cardPeriods.map((timeOff) => (
          <TimeOffRow key={timeOff.id} {...{timeOff, onEdit, onReview}} />
        ))}
        {cardPeriods.length < periods.length && (
          <Button variant="text" label={`Show all ${periods.length}`} onPress={() => setShowsAll(true)} />
        )}
      </Column>
      {showsAll && <AllTimeOffSheet {...{periods, onEdit, onReview}} onClose={() => setShowsAll(false)} />}
    </Card>
  );
}
