import {createPagedQuery} from '../api/pagedQuery';
import {Avatar, EmptyState, ListRow, PagedList, Text} from '../components';
import {HISTORY_KINDS} from '../patients/history/historyKinds';
import {joinDetails} from '../utilities/Formatting';
import {formatDate} from '../utilities/PlainDate';

const useHistoryPages = createPagedQuery('listHistoryEntries');

function HistoryRow({entry}) {
  const {label, icon, tone} = HISTORY_KINDS[entry.kind];
  return (
    <ListRow
      leading={<Avatar icon={icon} tone={tone} />}
      title={entry.text}
      subtitle={joinDetails(label, formatDate(entry.recordedAt))}
    />
  );
}

export function CareHistory({patientId}) {
  const query = useHistoryPages({patientId});
  return (
    <PagedList
      query={query}
      empty={
        <EmptyState
          icon="history"
          title="No history yet"
          message="Conditions, allergies and medications that your practice records appear here."
        />
      }
      footer={
        query.currentData?.results.length > 0 && (
          <Text variant="secondary" align="center">
            Is something missing or wrong? Tell your practice.
          </Text>
        )
      }
      renderItem={(entry) => <HistoryRow entry={entry} />}
    />
  );
}
