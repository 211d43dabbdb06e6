import {useIsFocused} from '@react-navigation/native';
import {generatedApi, useGetLatestExportQuery, useRequestExportMutation} from '../api/generatedApi';
import {
  Button,
  ListRow,
  Notice,
  QueryState,
  RowGroup,
  Screen,
  SectionHeader,
  SkeletonList,
  useMutationFeedback,
  useShareDownload,
} from '../components';
import {getDateInZone} from '../utilities/DateTime';
import {useSession} from '../utilities/SessionContext';
import {ExportStatusCard} from './ExportStatusCard';

// Live events are best effort, so an export that is being built is also polled.
const POLLING_INTERVAL_MS = 3000;
const CONTENTS = [
  {icon: 'account-multiple-outline', title: 'Patients', subtitle: 'Contact details, guardians and messages'},
  {
    icon: 'eye-outline',
    title: 'Clinical records',
    subtitle: 'History, exams, plans and prescriptions, in every version',
  },
  {icon: 'calendar-outline', title: 'Schedule', subtitle: 'Visits, hours, time off, waitlist and recalls'},
  {icon: 'store-outline', title: 'Practice', subtitle: 'Services, staff and the audit log'},
];
const DOWNLOAD_ERROR_MESSAGES = {
  404: 'This export is no longer available. Create a new one.',
  default: 'Couldn’t download the export. Try again.',
};

function useLatestExport() {
  const isFocused = useIsFocused();
  const {currentData} = generatedApi.endpoints.getLatestExport.useQueryState();
  const isPolling = isFocused && currentData?.export?.status === 'building';
  return useGetLatestExportQuery(undefined, {
    pollingInterval: isPolling ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
}

function ExportActions({practiceExport, onRefetch}) {
  const {practice, timeZone} = useSession();
  const [requestExport] = useRequestExportMutation();
  const runMutation = useMutationFeedback();
  const shareDownload = useShareDownload();
  const createExport = () => runMutation(requestExport());

  async function shareExport() {
    await shareDownload({
      path: `/exports/${practiceExport.id}/file`,
      fileName: `${practice.name} ${getDateInZone(practiceExport.createdAt, timeZone)}.zip`,
      mimeType: 'application/zip',
      errorMessages: DOWNLOAD_ERROR_MESSAGES,
    });
    // No live event tells of an expiry.
    onRefetch();
  }

  if (practiceExport?.status === 'ready') {
    return (
      <>
        <Button label="Save or share" icon="share-variant-outline" requiresConnection onPress={shareExport} />
        <Button label="Create a new export" variant="text" requiresConnection onPress={createExport} />
      </>
    );
  }
  const isBuilding = practiceExport?.status === 'building';
  return <Button label="Create export" disabled={isBuilding} requiresConnection onPress={createExport} />;
}

export function PracticeExportScreen() {
  const query = useLatestExport();
  const footer = query.currentData && (
    <ExportActions practiceExport={query.currentData.export} onRefetch={query.refetch} />
  );

  return (
    <Screen title="Export practice" footer={footer}>
      <QueryState query={query} skeleton={<SkeletonList rowCount={5} hasAvatar />}>
        {(data) => (
          <>
            <ExportStatusCard practiceExport={data.export} />
            <Notice
              icon="lock-outline"
              message="The file holds every patient’s health record and has no password, so keep it somewhere safe. Fovea deletes its copy after 24 hours."
            />
            <SectionHeader title="What’s included" />
            <RowGroup>
              {CONTENTS.map((content) => (
                <ListRow key={content.title} {...content} />
              ))}
            </RowGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
