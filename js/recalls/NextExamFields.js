import {useWatch} from 'react-hook-form';
import {ChoiceField, Column, DateField, Text} from '../components';
import {getToday} from '../utilities/DateTime';
import {addDays, formatDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {getDueDate, INTERVAL_OPTIONS} from './nextExam';

/** The fields of `nextExamSchema`. An interval counts from `baseDate`. */
export function NextExamFields({baseDate, label}) {
  const today = getToday(useSession().timeZone);
  const [recallInterval, nextExamDate] = useWatch({name: ['recallInterval', 'nextExamDate']});
  const dueDate = getDueDate({recallInterval, nextExamDate}, baseDate);

  return (
    <Column gap="md">
      <ChoiceField name="recallInterval" label={label} options={INTERVAL_OPTIONS} columns={2} />
      {recallInterval === 'date' ? (
        <DateField name="nextExamDate" label="Due date" today={today} minDate={addDays(baseDate, 1)} />
      ) : (
        <Text variant="secondary" aria-live="polite">
          {dueDate
            ? `Due ${formatDate(dueDate)}. They’ll be asked to book a month before.`
            : 'They won’t be asked to book another exam.'}
        </Text>
      )}
    </Column>
  );
}
