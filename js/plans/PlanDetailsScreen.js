import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useGetPlanQuery, useMarkPlanInErrorMutation} from '../api/generatedApi';
import {
  ActionMenu,
  Button,
  Card,
  Column,
  Icon,
  IconButton,
  Notice,
  PagedList,
  QueryScreen,
  Row,
  Screen,
  SectionHeader,
  Sheet,
  Text,
} from '../components';
import {EnteredInErrorNotice, useErrorMarking} from '../patients/enteredInError';
import {formatTime, getDateInZone} from '../utilities/DateTime';
import {joinDetails} from '../utilities/Formatting';
import {formatDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {ChangeList} from './ChangeList';
import {listChanges} from './changes';
import {describeVisibility, PlanCard} from './PlanCard';
import {PLAN_STATUSES} from './planSchema';
import {canWritePlans} from './PlansTab';

function VersionCard({version, previousVersion, onPress}) {
  const {timeZone} = useSession();
  const savedAt = `${formatDate(getDateInZone(version.updatedAt, timeZone))}, ${formatTime(version.updatedAt, timeZone)}`;
  return (
    <Card onPress={onPress}>
      <Column gap="none">
        <Row justify="space-between">
          <Text variant="rowTitle">{`Version ${version.version}`}</Text>
          <Icon name="chevron-right" />
        </Row>
        <Text variant="secondary">{joinDetails(version.optometristName, savedAt)}</Text>
      </Column>
      {previousVersion ? (
        <ChangeList changes={listChanges(previousVersion, version)} />
      ) : (
        <Text>{`Created with the status ${PLAN_STATUSES[version.status].label}.`}</Text>
      )}
    </Card>
  );
}

function PlanDetails({plan, query}) {
  const navigation = useNavigation();
  const session = useSession();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [openVersion, setOpenVersion] = useState(null);
  const [markPlanInError] = useMarkPlanInErrorMutation();
  const createErrorMarkAction = useErrorMarking();
  const isInError = Boolean(plan.enteredInErrorAt);
  const openEditor = () => navigation.navigate('PlanEditor', {patientId: plan.patientId, planId: plan.id});

  return (
    <Screen
      title={`Plan · ${plan.patientName}`}
      scroll={false}
      action={
        !isInError && <IconButton icon="dots-vertical" label="More actions" onPress={() => setIsMenuOpen(true)} />
      }
      footer={
        !isInError &&
        canWritePlans(session) && (
          <Button label="Edit plan" icon="pencil-outline" requiresConnection onPress={openEditor} />
        )
      }
    >
      <PagedList
        query={query}
        items={plan.versions}
        keyExtractor={({version}) => String(version)}
        grouped={false}
        header={
          <>
            <EnteredInErrorNotice entry={plan} />
            {!isInError && plan.status === 'draft' && (
              <Notice icon="eye-off-outline" message={describeVisibility(plan)} />
            )}
            <PlanCard plan={plan} />
            <SectionHeader title="Version history" />
          </>
        }
        renderItem={(version, index) => (
          <VersionCard
            version={version}
            previousVersion={plan.versions[index + 1]}
            onPress={() => setOpenVersion(version)}
          />
        )}
      />
      {openVersion && (
        <Sheet title={`Version ${openVersion.version}`} onClose={() => setOpenVersion(null)}>
          <PlanCard plan={openVersion} />
        </Sheet>
      )}
      <ActionMenu
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[createErrorMarkAction('plan', () => markPlanInError({planId: plan.id}))]}
      />
    </Screen>
  );
}

export function PlanDetailsScreen({route}) {
  const query = useGetPlanQuery({planId: route.params.planId});
  return (
    <QueryScreen title="Treatment plan" query={query}>
      {(plan) => <PlanDetails plan={plan} query={query} />}
    </QueryScreen>
  );
}
