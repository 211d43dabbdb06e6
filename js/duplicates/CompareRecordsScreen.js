import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {evictPatients} from '../api/cache/querySynchronization';
import {useCompareDuplicatesQuery, useDismissDuplicateMutation, useMergePatientsMutation} from '../api/generatedApi';
import {
  Avatar,
  Button,
  Column,
  Notice,
  QueryState,
  Row,
  Screen,
  SectionHeader,
  SkeletonCard,
  Text,
  useConfirm,
  useMutationFeedback,
} from '../components';
import {formatDate} from '../utilities/PlainDate';
import {DETAIL_FIELDS, DetailChoices} from './DetailChoices';
import {RecordContents} from './RecordContents';
import {SIDE_LABELS, SIDES} from './sides';

/** Prefers record A, except where only record B has a value or is current. */
function getDefaultSelection({record: {patient: first}, duplicate: {patient: second}}) {
  const prefersSecond = (name) =>
    name === 'archived' ? first.archived && !second.archived : !first[name] && second[name];
  return Object.fromEntries(DETAIL_FIELDS.map(({name}) => [name, prefersSecond(name) ? 'duplicate' : 'record']));
}

function getLoginWarning({record, duplicate}) {
  const emails = [record, duplicate].flatMap(({accountEmail, guardianEmails}) => [accountEmail, ...guardianEmails]);
  const uniqueEmails = [...new Set(emails.filter(Boolean))];
  if (uniqueEmails.length === 0) {
    return '';
  }
  const warning = `${uniqueEmails.join(' and ')} will have access to the merged record.`;
  return record.accountEmail && duplicate.accountEmail
    ? `${warning} Record B’s login will be listed as a guardian with access to care.`
    : warning;
}

function Comparison({comparison, selection, onSelect, onOpenRecord}) {
  const {fullName, dateOfBirth} = comparison.record.patient;
  return (
    <>
      <Row gap="md">
        <Avatar name={fullName} size={56} />
        <Column gap="none" flex={1}>
          <Text variant="section">{fullName}</Text>
          <Text variant="secondary">{`Two records, both born ${formatDate(dateOfBirth)}`}</Text>
        </Column>
      </Row>
      <Row>
        {SIDES.map((side) => (
          <Column key={side} flex={1}>
            <Button
              compact
              variant="tonal"
              label={SIDE_LABELS[side]}
              onPress={() => onOpenRecord(comparison[side].patient.id)}
            />
          </Column>
        ))}
      </Row>
      <SectionHeader title="Choose the details that stay" />
      <DetailChoices comparison={comparison} selection={selection} onSelect={onSelect} />
      <SectionHeader title="Kept from both" />
      <RecordContents comparison={comparison} />
    </>
  );
}

export function CompareRecordsScreen({navigation, route}) {
  const {patientId, duplicateId} = route.params;
  const confirm = useConfirm();
  const dispatch = useDispatch();
  const runMutation = useMutationFeedback();
  const query = useCompareDuplicatesQuery({patientId, duplicateId});
  const [mergePatients, {error: mergeError}] = useMergePatientsMutation();
  const [dismissDuplicate] = useDismissDuplicateMutation();
  const [choices, setChoices] = useState({});
  const comparison = query.currentData;
  const selection = comparison && {...getDefaultSelection(comparison), ...choices};

  async function mergeRecords() {
    const isConfirmed = await confirm({
      title: 'Merge these records?',
      message:
        `Every visit, entry and login is kept in one record. It can’t be undone. ${getLoginWarning(comparison)}`.trim(),
      confirmLabel: 'Merge',
    });
    if (!isConfirmed) {
      return;
    }
    const fieldsFromDuplicate = Object.keys(selection).filter((name) => selection[name] === 'duplicate');
    const {error} = await runMutation(
      mergePatients({patientId, duplicateId, mergeRequest: {fieldsFromDuplicate}}),
      'Records merged',
    );
    if (!error) {
      navigation.goBack();
      dispatch(evictPatients([duplicateId]));
    }
  }

  async function markAsDifferent() {
    const isConfirmed = await confirm({
      title: 'Are these different people?',
      message: 'Both records stay as they are, and are no longer flagged as duplicates.',
      confirmLabel: 'Keep both',
    });
    if (isConfirmed && !(await runMutation(dismissDuplicate({patientId, duplicateId}), 'Kept as two patients')).error) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title="Compare records"
      footer={
        comparison && (
          <>
            <Button label="Merge records" icon="call-merge" requiresConnection onPress={mergeRecords} />
            <Button variant="text" label="They’re different people" requiresConnection onPress={markAsDifferent} />
          </>
        )
      }
    >
      {mergeError?.code === 'patient_overlap' && <Notice tone="warning" message={mergeError.message} />}
      <QueryState query={query} skeleton={<SkeletonCard detailCount={4} />}>
        {() => (
          <Comparison
            comparison={comparison}
            selection={selection}
            onSelect={(name, side) => setChoices({...choices, [name]: side})}
            onOpenRecord={(id) => navigation.push('PatientRecord', {patientId: id})}
          />
        )}
      </QueryState>
    </Screen>
  );
}
