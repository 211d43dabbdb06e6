import {useState} from 'react';
import {useGetNextExamQuery} from '../api/generatedApi';
import {Chip, ListRow, RowGroup} from '../components';
import {formatDate} from '../utilities/PlainDate';
import {NextExamSheet} from './NextExamSheet';

const STATE_CHIPS = {
  due: {label: 'Due soon', tone: 'warning'},
  overdue: {label: 'Overdue', tone: 'error'},
  booked: {label: 'Booked', tone: 'info'},
  seen: {label: 'Seen', tone: 'success'},
  dismissed: {label: 'Dismissed', tone: 'neutral'},
};
const PENDING_STATES = ['scheduled', 'due', 'booked'];

function describeNextExam({currentData, error}) {
  if (!currentData) {
    return error ? 'Couldn’t load the date. Tap to try again.' : 'Loading…';
  }
  return currentData.dueDate ? formatDate(currentData.dueDate) : 'No recall set';
}

/** The patient's next exam on their record. Pressing it changes the date. */
export function NextExamRow({patient}) {
  const query = useGetNextExamQuery({patientId: patient.id});
  const [isEditing, setIsEditing] = useState(false);
  const nextExam = query.currentData;
  const chip = !patient.archived && STATE_CHIPS[nextExam?.state];

  return (
    <>
      <RowGroup>
        <ListRow
          icon="calendar-refresh-outline"
          title="Next exam"
          subtitle={describeNextExam(query)}
          trailing={chip && <Chip {...chip} />}
          chevron
          onPress={() => (nextExam ? setIsEditing(true) : query.refetch())}
        />
      </RowGroup>
      {isEditing && (
        <NextExamSheet
          patientId={patient.id}
          patientName={patient.fullName}
          dueDate={PENDING_STATES.includes(nextExam?.state) ? nextExam.dueDate : undefined}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
