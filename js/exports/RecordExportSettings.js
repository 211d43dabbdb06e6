import {ListRow, RowGroup, SectionHeader, Text} from '../components';
import {useConnection} from '../utilities/ConnectionContext';
import {useSession} from '../utilities/SessionContext';
import {usePendingCallback} from '../utilities/usePendingCallback';
import {useRecordExport} from './useRecordExport';

function RecordExportRow({patientId, title}) {
  const {isOffline} = useConnection();
  const exportRecord = useRecordExport();
  const [startExport, isExporting] = usePendingCallback(() => exportRecord(patientId));
  return (
    <ListRow
      icon="tray-arrow-down"
      title={title}
      subtitle={isExporting ? 'Preparing the file…' : 'Visits, exam results, plans and prescriptions'}
      chevron={false}
      disabled={isOffline || isExporting}
      onPress={startExport}
    />
  );
}

/** A row for the member's own record, and one for each dependant whose care they may read. */
export function RecordExportSettings() {
  const {member, dependants} = useSession();
  const records = [
    ...(member.patientId ? [{patientId: member.patientId, title: 'Export my record'}] : []),
    ...dependants
      .filter(({canReadCare}) => canReadCare)
      .map(({patientId, fullName}) => ({patientId, title: `Export ${fullName}’s record`})),
  ];
  if (records.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Your data" />
      <RowGroup>
        {records.map((record) => (
          <RecordExportRow key={record.patientId} {...record} />
        ))}
      </RowGroup>
      <Text variant="secondary" color="textSecondary">
        The file is in FHIR, the standard format for passing health records to another practice or app.
      </Text>
    </>
  );
}
