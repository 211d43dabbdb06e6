import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {get} from 'react-hook-form';
import {useCorrectExamMutation, useGetExamQuery} from '../api/generatedApi';
import {Button, FormScreen, Notice, QueryScreen, Sheet, Text, useSchemaForm, useSubmit} from '../components';
import {formatDate} from '../utilities/PlainDate';
import {useClientId} from '../utilities/useClientId';
import {ExamFields} from './ExamFields';
import {examSchema} from './examSchema';
import {describeChanges, FIELD_NAMES, getExamValues} from './measurements';

/** Lists the changes in a sheet, since the screen's header does not scroll. */
function NewerVersionNotice({baseExam, exam, onMerge}) {
  const [isReviewing, setIsReviewing] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        message={`${exam.versions[0].authorName} saved a newer version`}
        action={{label: 'Review', onPress: () => setIsReviewing(true)}}
      />
      <Sheet
        visible={isReviewing}
        title="Newer version"
        footer={<Button label="Merge" onPress={onMerge} />}
        onClose={() => setIsReviewing(false)}
      >
        {describeChanges(baseExam, exam).map((line) => (
          <Text key={line}>{line}</Text>
        ))}
        <Text variant="secondary">Your own edits are kept when you merge.</Text>
      </Sheet>
    </>
  );
}

function CorrectionForm({exam}) {
  const navigation = useNavigation();
  const [id, renewId] = useClientId();
  const [baseExam, setBaseExam] = useState(exam);
  const [correctExam, {isLoading, isSuccess}] = useCorrectExamMutation();
  const form = useSchemaForm(examSchema, getExamValues(baseExam));
  const isOutdated = exam.version !== baseExam.version && !isLoading && !isSuccess;

  function saveCorrection(values) {
    if (describeChanges(baseExam, values).length === 0) {
      form.setError('root.server', {message: 'Change a value or the notes first.'});
      return undefined;
    }
    return correctExam({examId: exam.id, examCorrectionRequest: {id, baseVersion: baseExam.version, ...values}});
  }

  function mergeLatestVersion() {
    FIELD_NAMES.filter((name) => form.getValues(name) === get(baseExam, name)).forEach((name) =>
      form.setValue(name, get(exam, name)),
    );
    form.clearErrors('root');
    setBaseExam(exam);
    renewId();
  }

  const submit = useSubmit(form, saveCorrection, {
    successMessage: 'Correction saved',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen
      title={`Correct exam · ${exam.patientName}`}
      header={isOutdated && <NewerVersionNotice baseExam={baseExam} exam={exam} onMerge={mergeLatestVersion} />}
      form={form}
      onSubmit={submit}
      submitLabel="Save correction"
    >
      <Text variant="secondary">{`Exam of ${formatDate(exam.examDate)}. The earlier version stays in the record.`}</Text>
      <ExamFields />
    </FormScreen>
  );
}

export function ExamCorrectionScreen({route}) {
  const query = useGetExamQuery({examId: route.params.examId});
  return (
    <QueryScreen title="Correct exam" query={query}>
      {(exam) => <CorrectionForm key={exam.id} exam={exam} />}
    </QueryScreen>
  );
}
