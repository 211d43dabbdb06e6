import {useNavigation} from '@react-navigation/native';
import {useWatch} from 'react-hook-form';
import {useGetPatientRecordQuery, useGetPlanQuery} from '../api/generatedApi';
import {
  ChoiceField,
  DateField,
  FormScreen,
  MultilineField,
  Notice,
  QueryScreen,
  TextField,
  useSnackbar,
} from '../components';
import {getToday} from '../utilities/DateTime';
import {joinDetails} from '../utilities/Formatting';
import {useSession} from '../utilities/SessionContext';
import {mergePlans} from './changes';
import {ConflictSheet, describeConflict} from './ConflictSheet';
import {describeVisibility} from './PlanCard';
import {PlanItemsField} from './PlanItemsField';
import {PLAN_STATUSES} from './planSchema';
import {usePlanEditor} from './usePlanEditor';

const STATUS_OPTIONS = Object.entries(PLAN_STATUSES).map(([value, {label}]) => ({value, label}));
const STATUS_HINTS = {
  active: 'The patient sees this plan in My care as soon as you save.',
  completed: 'The patient finds this plan under their past plans.',
};

function PlanEditor({title, patientId, initialPlan}) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const today = getToday(useSession().timeZone);
  const {form, submit, base, conflict, isReviewing, setIsReviewing, mergeLatest} = usePlanEditor({
    patientId,
    initialPlan,
    onSaved(plan) {
      showSnackbar(plan.status === 'draft' ? 'Draft saved' : 'Plan saved');
      navigation.goBack();
    },
  });
  const status = useWatch({control: form.control, name: 'status'});
  const openReview = () => setIsReviewing(true);

  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={conflict ? openReview : submit}
      submitLabel={conflict ? 'Review changes' : status === 'draft' ? 'Save draft' : 'Save plan'}
      footer={
        conflict &&
        !form.formState.errors.root && <Notice tone="warning" message={describeConflict(base, conflict.latest)} />
      }
    >
      <TextField name="title" label="Title" />
      <MultilineField name="diagnosis" label="Diagnosis" optional limit={1000} hint="Use words the patient knows." />
      <MultilineField name="goals" label="Goals" optional limit={1000} />
      <PlanItemsField today={today} />
      <DateField name="followUpDate" label="Next follow-up" optional today={today} minDate={today} />
      <ChoiceField
        name="status"
        label="Status"
        options={STATUS_OPTIONS}
        columns={3}
        hint={STATUS_HINTS[status] ?? describeVisibility(base)}
      />
      {conflict && isReviewing && (
        <ConflictSheet
          {...conflict}
          merged={mergePlans(base, form.getValues(), conflict.latest)}
          onMerge={mergeLatest}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </FormScreen>
  );
}

function NewPlanEditor({patientId}) {
  const patientName = useGetPatientRecordQuery({patientId}).currentData?.patient.fullName;
  return <PlanEditor title={joinDetails('New plan', patientName)} patientId={patientId} />;
}

function ExistingPlanEditor({planId}) {
  return (
    <QueryScreen title="Edit plan" query={useGetPlanQuery({planId})}>
      {(plan) => (
        <PlanEditor
          key={plan.id}
          title={joinDetails('Edit plan', plan.patientName)}
          patientId={plan.patientId}
          initialPlan={plan}
        />
      )}
    </QueryScreen>
  );
}

export function PlanEditorScreen({route}) {
  const {patientId, planId} = route.params;
  return planId ? <ExistingPlanEditor planId={planId} /> : <NewPlanEditor key={patientId} patientId={patientId} />;
}
