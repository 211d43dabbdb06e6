import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {baseApi} from '../api/baseApi';
import {useGetImportQuery} from '../api/generatedApi';
import {
  Button,
  Card,
  EmptyState,
  Notice,
  ProgressBar,
  QueryState,
  Row,
  Screen,
  SkeletonCard,
  Text,
} from '../components';
import {formatCount} from '../utilities/Formatting';
import {RowCounts} from './RowCounts';

export const POLLING_INTERVAL_MS = 1000;

function RunningImport({patientImport: {fileName, newCount, progress}}) {
  return (
    <>
      <EmptyState
        compact
        icon="account-arrow-down-outline"
        title={`Importing ${formatCount(newCount, 'patient')}`}
        message="You can leave this screen. They all appear together when it’s done."
      />
      <Card>
        <Row justify="space-between" wrap>
          <Text variant="bodyStrong">{fileName}</Text>
          <Text tabular>{Math.round(progress * 100)}%</Text>
        </Row>
        <ProgressBar progress={progress} label="Import progress" />
      </Card>
    </>
  );
}

function CompletedImport({patientImport}) {
  const {fileName, newCount, invalidCount} = patientImport;
  return (
    <>
      <EmptyState
        compact
        icon="check"
        tone="success"
        title={`${formatCount(newCount, 'patient')} added`}
        message={`From ${fileName}. Nobody has been contacted.`}
      />
      <RowCounts counts={patientImport} newLabel="Added" />
      {invalidCount > 0 && (
        <Notice message="To add the invalid rows, fix them and import the same file again. Nobody is added twice." />
      )}
    </>
  );
}

function FailedImport() {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="neutral"
      title="The import didn’t finish"
      message="Nobody was added. Choose the file again to retry."
    />
  );
}

const STATUS_VIEWS = {running: RunningImport, completed: CompletedImport, failed: FailedImport};

export function ImportProgressScreen({navigation, route}) {
  const {importId} = route.params;
  const dispatch = useDispatch();
  const query = useGetImportQuery({importId});
  const status = query.currentData?.status;
  useGetImportQuery({importId}, {skip: status !== 'running', pollingInterval: POLLING_INTERVAL_MS});

  // The server's live event does the same, but only while the WebSocket is connected.
  useEffect(() => {
    if (status === 'completed') {
      dispatch(baseApi.util.invalidateTags(['patients']));
    }
  }, [status, dispatch]);

  const footers = {
    completed: (
      <>
        <Button
          label="Invite patients by email"
          icon="email-outline"
          onPress={() => navigation.navigate('InvitePatients')}
        />
        <Button
          variant="text"
          label="View patients"
          onPress={() => navigation.popTo('Tabs', {screen: 'PatientsTab'})}
        />
      </>
    ),
    failed: <Button label="Try again" onPress={() => navigation.popTo('ImportPatients')} />,
  };

  return (
    <Screen title="Import" footer={footers[status]}>
      <QueryState query={query} skeleton={<SkeletonCard detailCount={2} />}>
        {(patientImport) => {
          const StatusView = STATUS_VIEWS[patientImport.status];
          return <StatusView patientImport={patientImport} />;
        }}
      </QueryState>
    </Screen>
  );
}
