import {useState} from 'react';
import {useCreateImportMutation, useListImportsQuery} from '../api/generatedApi';
import {Button, EmptyState, ListRow, Notice, RowGroup, Screen, SectionHeader} from '../components';
import {formatDateTime} from '../utilities/DateTime';
import {useDevice} from '../utilities/DeviceContext';
import {formatCount, joinDetails} from '../utilities/Formatting';
import {useSession} from '../utilities/SessionContext';
import {ImportReview} from './ImportReview';

const MAX_FILE_MEGABYTES = 20;
const RECENT_IMPORT_COUNT = 3;

function describeStatus({status, newCount}) {
  return {running: 'Importing now', failed: 'Didn’t finish'}[status] ?? `${formatCount(newCount, 'patient')} added`;
}

function RecentImports({onOpen}) {
  const {timeZone} = useSession();
  const imports = useListImportsQuery({}).currentData?.results.slice(0, RECENT_IMPORT_COUNT) ?? [];
  if (imports.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Recent imports" />
      <RowGroup>
        {imports.map((patientImport) => (
          <ListRow
            key={patientImport.id}
            icon="file-table-outline"
            title={patientImport.fileName}
            subtitle={joinDetails(describeStatus(patientImport), formatDateTime(patientImport.createdAt, timeZone))}
            onPress={() => onOpen(patientImport.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** Returns a function that picks and uploads a file, and resolves to `{data}`, `{error}`, or `{}` if cancelled. */
function useUploadSpreadsheet() {
  const {files} = useDevice();
  const [createImport] = useCreateImportMutation();

  async function uploadFile(file) {
    if (file.size > MAX_FILE_MEGABYTES * 1024 ** 2) {
      return {error: {message: `That file is too large. Choose one of up to ${MAX_FILE_MEGABYTES} MB.`}};
    }
    const uploadRequest = new FormData();
    uploadRequest.append('file', file.formDataValue);
    const result = await createImport({uploadRequest});
    return result.error?.fields?.file ? {error: {message: result.error.fields.file}} : result;
  }

  return async () => {
    let file;
    try {
      file = await files.pickSpreadsheet();
    } catch {
      return {error: {message: 'Couldn’t open that file. Save a copy on this phone and try again.'}};
    }
    return file ? uploadFile(file).finally(() => files.discardPickedFile(file)) : {};
  };
}

export function ImportPatientsScreen({navigation}) {
  const uploadSpreadsheet = useUploadSpreadsheet();
  const [upload, setUpload] = useState({});
  const openImport = (importId) => navigation.navigate('ImportProgress', {importId});

  if (upload.data) {
    return (
      <ImportReview
        initialPreview={upload.data}
        onClose={() => setUpload({})}
        onConfirm={(importId) => navigation.replace('ImportProgress', {importId})}
      />
    );
  }
  return (
    <Screen
      title="Import patients"
      footer={
        <>
          {upload.error && <Notice tone="error" message={upload.error.message} />}
          <Button
            label="Choose a file"
            icon="file-upload-outline"
            requiresConnection
            onPress={async () => setUpload(await uploadSpreadsheet())}
          />
        </>
      }
    >
      <EmptyState
        compact
        icon="account-arrow-down-outline"
        title="Bring your patient list"
        message="Export it from your previous system, then choose the file here."
      />
      <RowGroup>
        <ListRow
          icon="table"
          title="CSV or Excel (.xlsx)"
          subtitle={`Up to 100,000 rows and ${MAX_FILE_MEGABYTES} MB`}
        />
        <ListRow
          icon="card-account-details-outline"
          title="Name and date of birth"
          subtitle="Email and phone are optional"
        />
        <ListRow icon="eye-check-outline" title="You check it first" subtitle="Nobody is added until you confirm" />
      </RowGroup>
      <RecentImports onOpen={openImport} />
    </Screen>
  );
}
