import {useState} from 'react';
import {usePreviewInviteMutation, useRedeemInviteMutation} from '../api/generatedApi';
import {
  DateOfBirthField,
  FormScreen,
  Notice,
  TextField,
  Tile,
  TileGrid,
  useConfirm,
  useSchemaForm,
  useSubmit,
} from '../components';
import {GuardianPhoneField} from '../family/GuardianPhoneField';
import {getDeviceTimeZone, getToday} from '../utilities/DateTime';
import {getAge} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {inviteDetailsSchema} from './schemas';
import {StepHeading} from './StepHeading';

const ADULT_AGE = 18;
const DEFAULT_VALUES = {guardianName: '', guardianPhone: '', fullName: '', dateOfBirth: ''};

function buildQuestion({targetName, forGuardian}) {
  if (forGuardian) {
    return {
      title: `Look after ${targetName}?`,
      message: 'You’ll book their visits and get their reminders as their parent or carer. The record stays theirs.',
      confirmLabel: 'Add to my family',
    };
  }
  return {
    title: `Are you ${targetName}?`,
    message: `This makes ${targetName}’s record your own. Don’t continue if you’re their parent or carer.`,
    confirmLabel: 'Yes, that’s me',
    cancelLabel: 'No',
  };
}

function PatientChoice({forChild, onChange}) {
  return (
    <TileGrid columns={2} role="radiogroup" aria-label="Who is the patient?">
      <Tile label="Me" selected={!forChild} onPress={() => onChange(false)} />
      <Tile label="My child" selected={forChild} onPress={() => onChange(true)} />
    </TileGrid>
  );
}

/** Asks for `fieldNames`, the details that the server needs before it accepts the invite `code`. */
export function InviteDetailsScreen({navigation, route}) {
  const {code, message, fieldNames} = route.params;
  const {member} = useSession();
  const confirm = useConfirm();
  const [previewInvite] = usePreviewInviteMutation();
  const [redeemInvite, {isSuccess}] = useRedeemInviteMutation();
  const [forChild, setForChild] = useState(false);
  const [isRecordDeclined, setIsRecordDeclined] = useState(false);

  const needsName = fieldNames.includes('fullName');
  const isForPatient = fieldNames.includes('dateOfBirth');
  const hasRecord = isForPatient && !needsName;
  const createsRecord = isForPatient && needsName;
  const needsGuardianName = fieldNames.includes('guardianName') || (forChild && !member);
  const mask = Object.fromEntries(
    [...fieldNames, ...(needsGuardianName ? ['guardianName', 'guardianPhone'] : [])].map((name) => [name, true]),
  );
  const form = useSchemaForm(inviteDetailsSchema.pick(mask), DEFAULT_VALUES);

  async function confirmAndRedeem(values) {
    const redemptionRequest = {code, ...values, ...(forChild && {forChild})};
    if (hasRecord) {
      const preview = await previewInvite({redemptionRequest});
      if (preview.error) {
        return preview;
      }
      if (!(await confirm(buildQuestion(preview.data)))) {
        setIsRecordDeclined(!preview.data.forGuardian);
        return undefined;
      }
    } else if (createsRecord && !forChild && getAge(values.dateOfBirth, getToday(getDeviceTimeZone())) < ADULT_AGE) {
      if (!(await confirm(buildQuestion({targetName: values.fullName})))) {
        setForChild(true);
        return undefined;
      }
    }
    return redeemInvite({redemptionRequest});
  }

  // For a new member, success changes `GET /me`, which replaces these screens with the member's.
  const submit = useSubmit(form, confirmAndRedeem, {onSuccess: () => member && navigation.popTo('Family')});
  const heading = hasRecord ? 'Confirm the patient' : createsRecord ? 'Who is the patient?' : 'Tell us about you';
  const birthDateLabel = hasRecord ? 'Patient’s date of birth' : forChild ? 'Child’s date of birth' : 'Date of birth';

  return (
    <FormScreen
      form={form}
      title={member ? 'Family' : 'Join practice'}
      submitLabel={member ? 'Continue' : 'Join practice'}
      submitProps={{disabled: isSuccess}}
      onSubmit={submit}
    >
      <StepHeading title={heading} message={member ? 'Your code is valid.' : message} />
      {isRecordDeclined && (
        <Notice
          tone="warning"
          message="This code is for the patient themself. As their parent or carer, ask the practice for a guardian invite."
        />
      )}
      {createsRecord && <PatientChoice forChild={forChild} onChange={setForChild} />}
      {needsName && <TextField name="fullName" label={forChild ? 'Child’s full name' : 'Full name'} kind="name" />}
      {isForPatient && <DateOfBirthField name="dateOfBirth" label={birthDateLabel} />}
      {needsGuardianName && (
        <TextField
          name="guardianName"
          label="Your full name"
          kind="name"
          hint="So the practice knows who books for them."
        />
      )}
      {needsGuardianName && <GuardianPhoneField name="guardianPhone" />}
    </FormScreen>
  );
}
