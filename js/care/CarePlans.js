import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Button, Chip, EmptyState, ListRow, PagedList, RowGroup, Sheet, SkeletonCard} from '../components';
import {FollowUpVisitChip} from '../plans/FollowUpVisitChip';
import {PlanCard, PlanStatusChip} from '../plans/PlanCard';
import {usePlanPages} from '../plans/PlansTab';
import {getDateInZone} from '../utilities/DateTime';
import {joinDetails} from '../utilities/Formatting';
import {formatDate, formatDateAs} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';

function FollowUpStatus({plan}) {
  const navigation = useNavigation();
  const {visit, bookingOpensOn} = plan.followUp;
  if (visit) {
    return <FollowUpVisitChip plan={plan} />;
  }
  if (bookingOpensOn) {
    return <Chip icon="calendar-clock-outline" label={`Booking opens ${formatDate(bookingOpensOn)}`} />;
  }
  return (
    <Button
      label="Book follow-up"
      compact
      requiresConnection
      onPress={() => navigation.navigate('Book', {fromDate: plan.followUpDate})}
    />
  );
}

function PastPlan({plan}) {
  const {timeZone} = useSession();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          title={plan.title}
          subtitle={joinDetails(plan.optometristName, formatDateAs(getDateInZone(plan.updatedAt, timeZone), 'YYYY'))}
          trailing={<PlanStatusChip plan={plan} />}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <Sheet title="Past plan" onClose={() => setIsOpen(false)}>
          <PlanCard plan={plan} />
        </Sheet>
      )}
    </>
  );
}

const isPast = (plan) => plan.status === 'completed';

export function CarePlans({patientId}) {
  return (
    <PagedList
      query={usePlanPages({patientId})}
      grouped={false}
      skeleton={<SkeletonCard detailCount={5} />}
      empty={
        <EmptyState
          icon="clipboard-text-outline"
          title="No treatment plans yet"
          message="When your optometrist makes a plan for you, its goals and steps appear here."
        />
      }
      getSectionTitle={(plan) => isPast(plan) && 'Past plans'}
      renderItem={(plan) =>
        isPast(plan) ? (
          <PastPlan plan={plan} />
        ) : (
          <PlanCard plan={plan} followUpStatus={<FollowUpStatus plan={plan} />} />
        )
      }
    />
  );
}
