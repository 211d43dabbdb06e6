import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useConfirmImportMutation, useDiscardImportMutation, useSetImportOptionsMutation} from '../api/generatedApi';
import {
  Button,
  Chip,
  Column,
  ListRow,
  Notice,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  Text,
  useConfirm,
  useMutationFeedback,
} from '../components';
import {useConnection} from '../utilities/ConnectionContext';
import {formatCount, joinDetails} from '../utilities/Formatting';
import {formatPhoneNumber} from '../utilities/PhoneNumbers';
import {formatDate} from '../utilities/PlainDate';
import {ColumnMapping} from './ColumnMapping';
import {FileQuestions} from './FileQuestions';
import {RowErrorItem} from './ImportErrorsScreen';
import {RowCounts} from './RowCounts';

const MISSING_FIELD_NAMES = {name: 'the name', date_of_birth: 'the date of birth'};

function PreviewRow({row}) {
  return (
    <ListRow title={row.fullName} subtitle={joinDetails(formatDate(row.dateOfBirth), formatPhoneNumber(row.phone))}>
      {row.email ? <Text variant="secondary">{row.email}</Text> : null}
      <Row wrap>
        {row.outcome === 'duplicate' && <Chip label="Duplicate, skipped" />}
        {row.archived && <Chip icon="archive-outline" tone="warning" label="Archived" />}
      </Row>
    </ListRow>
  );
}

function FirstErrors({preview}) {
  const navigation = useNavigation();
  const {id, firstErrors, errorCount} = preview;
  const openErrors = () => navigation.navigate('ImportErrors', {importId: id});
  return (
    <>
      <SectionHeader
        title={formatCount(errorCount, 'error')}
        action={
          errorCount > firstErrors.length && <Button variant="text" compact label="See all" onPress={openErrors} />
        }
      />
      <Text variant="secondary">These rows are left out. You can fix them and import the same file again.</Text>
      <RowGroup>
        {firstErrors.map((error, index) => (
          <RowErrorItem key={index} error={error} />
        ))}
      </RowGroup>
    </>
  );
}

function getSubmitLabel({isComplete, missingFields, nameExample, options, newCount}) {
  if (missingFields.length > 0) {
    return 'Match the columns first';
  }
  if (!isComplete) {
    return nameExample && !options.codePage ? 'Choose the spelling first' : 'Choose the dates first';
  }
  return newCount > 0 ? `Import ${formatCount(newCount, 'patient')}` : 'Nobody new to import';
}

/** Shows what an uploaded file would add. Going back discards the upload and calls `onClose()`. */
export function ImportReview({initialPreview, onClose, onConfirm}) {
  const confirm = useConfirm();
  const runMutation = useMutationFeedback();
  const {isOffline} = useConnection();
  const [preview, setPreview] = useState(initialPreview);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const [setImportOptions, {isLoading: isUpdating}] = useSetImportOptionsMutation();
  const [confirmImport] = useConfirmImportMutation();
  const [discardImport] = useDiscardImportMutation();
  const {id: importId, options, missingFields, isComplete} = preview;

  usePreventRemove(!isConfirmed, async () => {
    const question = {title: 'Discard this import?', message: 'Nobody has been added yet.', confirmLabel: 'Discard'};
    if (await confirm({...question, cancelLabel: 'Keep checking', destructive: true})) {
      discardImport({importId});
      onClose();
    }
  });

  // Navigates after the render that lifts the guard above.
  useEffect(() => {
    if (isConfirmed) {
      onConfirm(importId);
    }
  }, [isConfirmed, importId, onConfirm]);

  async function changeOptions(changes) {
    const {data} = await runMutation(setImportOptions({importId, importOptionsRequest: {...options, ...changes}}));
    if (data) {
      setPreview(data);
    }
  }

  async function startImport() {
    const {data} = await runMutation(confirmImport({importId, importOptionsRequest: options}));
    setIsConfirmed(Boolean(data));
  }

  return (
    <Screen
      title="Check the import"
      footer={
        <Button
          label={getSubmitLabel(preview)}
          requiresConnection
          busy={isUpdating}
          disabled={!isComplete || preview.newCount === 0}
          onPress={startImport}
        />
      }
    >
      <Column gap="none">
        <Text variant="section">{preview.fileName}</Text>
        <Text variant="secondary">{formatCount(preview.rowCount, 'row')}</Text>
      </Column>
      {missingFields.length > 0 && (
        <Notice
          tone="warning"
          message={`Choose the column for ${missingFields.map((name) => MISSING_FIELD_NAMES[name]).join(' and ')}.`}
        />
      )}
      <FileQuestions preview={preview} disabled={isUpdating || isOffline} onChange={changeOptions} />
      {isComplete && <RowCounts counts={preview} newLabel="New" />}
      <ColumnMapping preview={preview} disabled={isUpdating || isOffline} onChange={changeOptions} />
      {isComplete && preview.firstRows.length > 0 && (
        <>
          <SectionHeader title="First rows, as they’ll be saved" />
          <RowGroup>
            {preview.firstRows.map((row) => (
              <PreviewRow key={row.rowNumber} row={row} />
            ))}
          </RowGroup>
        </>
      )}
      {preview.errorCount > 0 && <FirstErrors preview={preview} />}
    </Screen>
  );
}
