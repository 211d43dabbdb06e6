import {useNavigation} from '@react-navigation/native';
import {createPagedQuery} from '../api/pagedQuery';
import {Button, Card, Detail, EmptyState, PagedList, Row, SkeletonCard, Text} from '../components';
import {formatDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {FollowUpVisitChip} from './FollowUpVisitChip';
import {describeVisibility, PlanHeading, PlanProgress} from './PlanCard';

export const usePlanPages = createPagedQuery('listPlans');

export function canWritePlans({member}) {
  return Boolean(member.optometristId);
}

function PlanSummary({plan}) {
  const navigation = useNavigation();
  const isOpen = !plan.enteredInErrorAt && plan.status !== 'completed';
  return (
    <Card onPress={() => navigation.navigate('PlanDetails', {planId: plan.id})}>
      <PlanHeading plan={plan} />
      {isOpen && <PlanProgress items={plan.items} />}
      {isOpen && plan.followUpDate && (
        <Row justify="space-between" wrap>
          <Detail label="Next follow-up">{formatDate(plan.followUpDate)}</Detail>
          {plan.followUp.visit && <FollowUpVisitChip plan={plan} />}
        </Row>
      )}
      {isOpen && plan.status === 'draft' && <Text variant="secondary">{describeVisibility(plan)}</Text>}
    </Card>
  );
}

export function PlansTab({patient, header}) {
  const query = usePlanPages({patientId: patient.id});
  const message = canWritePlans(useSession())
    ? 'Set out the diagnosis, goals and next steps. The patient sees a plan once it is active.'
    : 'Plans that an optometrist writes for this patient appear here.';
  return (
    <PagedList
      query={query}
      header={header}
      grouped={false}
      skeleton={<SkeletonCard />}
      empty={<EmptyState compact icon="clipboard-text-outline" title="No treatment plans yet" message={message} />}
      renderItem={(plan) => <PlanSummary plan={plan} />}
    />
  );
}

export function NewPlanButton({patient}) {
  const navigation = useNavigation();
  return (
    <Button
      label="New plan"
      icon="plus"
      requiresConnection
      onPress={() => navigation.navigate('PlanEditor', {patientId: patient.id})}
    />
  );
}
