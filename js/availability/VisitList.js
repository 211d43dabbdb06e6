import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Card, Column, PagedList, Row, SkeletonList, Text} from '../components';
import {ReassignSheet} from '../schedule/ReassignSheet';
import {useStatusChange} from '../schedule/useAppointmentChanges';
import {useHasColleague} from '../schedule/useHasColleague';
import {formatVisitTime} from '../schedule/visitText';
import {getDateInZone} from '../utilities/DateTime';
import {joinDetails} from '../utilities/Formatting';
import {formatLongDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';

function VisitCard({visit, onReassign}) {
  const navigation = useNavigation();
  const {timeZone} = useSession();
  const changeStatus = useStatusChange();
  const hasColleague = useHasColleague(visit.optometristId);
  const getButtonProps = (label) => ({
    label,
    'aria-label': `${label} ${visit.patientName}’s visit`,
    compact: true,
    requiresConnection: true,
    style: styles.button,
  });
  return (
    <Card>
      <Column gap="none">
        <Text variant="rowTitle">{visit.patientName}</Text>
        <Text variant="secondary">{joinDetails(formatVisitTime(visit, timeZone), visit.serviceName)}</Text>
      </Column>
      <Row wrap>
        <Button
          variant="tonal"
          {...getButtonProps('Move')}
          onPress={() => navigation.navigate('MoveAppointment', {appointmentId: visit.id, appointment: visit})}
        />
        {hasColleague && <Button variant="tonal" {...getButtonProps('Reassign')} onPress={onReassign} />}
        {visit.canCancel && (
          <Button
            variant="destructive"
            {...getButtonProps('Cancel')}
            onPress={() => changeStatus(visit, 'cancelled')}
          />
        )}
      </Row>
    </Card>
  );
}

/** A PagedList of visits that each need a move, a reassignment or a cancellation. */
export function VisitList(listProps) {
  const {timeZone} = useSession();
  const [reassignedVisit, setReassignedVisit] = useState(null);
  return (
    <>
      <PagedList
        grouped={false}
        skeleton={<SkeletonList hasAvatar={false} />}
        getSectionTitle={(visit) => formatLongDate(getDateInZone(visit.startAt, timeZone))}
        renderItem={(visit) => <VisitCard visit={visit} onReassign={() => setReassignedVisit(visit)} />}
        {...listProps}
      />
      {reassignedVisit && <ReassignSheet appointment={reassignedVisit} onClose={() => setReassignedVisit(null)} />}
    </>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1}});
