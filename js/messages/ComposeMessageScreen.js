import {useWatch} from 'react-hook-form';
import {useGetAudienceQuery, useGetEmailQuotaQuery, useSendMessageMutation} from '../api/generatedApi';
import {ChoiceField, FormScreen, MultilineField, TextField, useConfirm, useSchemaForm, useSubmit} from '../components';
import {formatCount} from '../utilities/Formatting';
import {useClientId} from '../utilities/useClientId';
import {RecipientField} from './RecipientField';
import {BODY_MAX_LENGTH, messageSchema, SUBJECT_MAX_LENGTH} from './schemas';

const AUDIENCE_OPTIONS = [
  {value: 'one', label: 'One patient'},
  {value: 'all', label: 'All patients'},
];

const BODY_HINTS = {
  one: 'They read it in the app. The push and the email say only that a message is waiting.',
  all: 'This text also goes out by email, so leave out anything private.',
};

function buildBroadcastQuestion({recipientCount, accountCount}, {remainingCount}) {
  const sentences = [
    `${accountCount.toLocaleString()} of them can read it in the app, and it’s emailed to those who get your emails.`,
    recipientCount > remainingCount &&
      `Your daily limit allows ${formatCount(remainingCount, 'more email')} today; any others follow on later days.`,
    'A sent message can’t be taken back.',
  ];
  return {
    title: `Send to ${formatCount(recipientCount, 'patient')}?`,
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: 'Send to all',
  };
}

export function ComposeMessageScreen({navigation, route}) {
  const [id] = useClientId();
  const confirm = useConfirm();
  const [sendMessage] = useSendMessageMutation();
  const defaultValues = {audience: 'one', recipientPatientId: route.params?.patientId ?? null, subject: '', body: ''};
  const form = useSchemaForm(messageSchema, defaultValues);
  const audience = useWatch({control: form.control, name: 'audience'});
  const audienceQuery = useGetAudienceQuery(undefined, {skip: audience !== 'all'});
  const quotaQuery = useGetEmailQuotaQuery(undefined, {skip: audience !== 'all'});

  async function sendBroadcast(content) {
    const [counts, quota] = await Promise.all([audienceQuery.refetch(), quotaQuery.refetch()]);
    const error = counts.error ?? quota.error;
    if (error) {
      return {error};
    }
    const isConfirmed = await confirm(buildBroadcastQuestion(counts.data, quota.data));
    return isConfirmed ? sendMessage({newMessageRequest: {...content, recipientPatientId: null}}) : null;
  }

  function sendValues({recipientPatientId, subject, body}) {
    const content = {id, subject, body};
    return audience === 'all'
      ? sendBroadcast(content)
      : sendMessage({newMessageRequest: {...content, recipientPatientId}});
  }

  const submit = useSubmit(form, sendValues, {successMessage: 'Message sent', onSuccess: () => navigation.goBack()});

  return (
    <FormScreen title="New message" form={form} onSubmit={submit} submitLabel="Send" submitProps={{icon: 'send'}}>
      <ChoiceField name="audience" label="To" columns={2} options={AUDIENCE_OPTIONS} />
      {audience === 'one' && <RecipientField />}
      <TextField name="subject" label="Subject" limit={SUBJECT_MAX_LENGTH} autoComplete="off" />
      <MultilineField name="body" label="Message" limit={BODY_MAX_LENGTH} hint={BODY_HINTS[audience]} />
    </FormScreen>
  );
}
