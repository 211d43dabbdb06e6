import {useNavigation} from '@react-navigation/native';
import {Button, Card, Column, Text} from '../components';
import {getToday} from '../utilities/DateTime';
import {formatDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';

/** Asks the patient to book the visit that is due on `dueDate`. */
export function DueVisitCard({dueDate}) {
  const navigation = useNavigation();
  const isOverdue = dueDate < getToday(useSession().timeZone);

  return (
    <Card variant="primary">
      <Column gap="xs">
        <Text variant="label" color="onPrimary">
          {isOverdue ? 'Due since' : 'Due'} {formatDate(dueDate)}
        </Text>
        <Text variant="headline" color="onPrimary" role="heading">
          Time for the next visit
        </Text>
        <Text color="onPrimary">Choose a time that suits you.</Text>
      </Column>
      <Button
        variant="onPrimary"
        label="Find a time"
        requiresConnection
        onPress={() => navigation.navigate('Book', isOverdue ? undefined : {fromDate: dueDate})}
      />
    </Card>
  );
}
