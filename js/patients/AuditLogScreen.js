import {createPagedQuery} from '../api/pagedQuery';
import {EmptyState, ListRow, PagedList, Screen, Text} from '../components';
import {formatTime, getDateInZone} from '../utilities/DateTime';
import {joinDetails} from '../utilities/Formatting';
import {formatDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';

const ACTION_ICONS = {read: 'eye-outline', create: 'plus', export: 'export-variant'};

const useAuditPages = createPagedQuery('listAuditEntries');

export function AuditLogScreen({route}) {
  const {timeZone} = useSession();
  const query = useAuditPages({patientId: route.params.patientId}, {refetchOnMountOrArgChange: true});

  return (
    <Screen title="Audit log" scroll={false}>
      <PagedList
        query={query}
        // No row can take focus, so the list itself must, for a keyboard to scroll it.
        tabIndex={0}
        header={<Text variant="secondary">Every time staff view or change this record. Nobody can edit this log.</Text>}
        getSectionTitle={(entry) => formatDate(getDateInZone(entry.createdAt, timeZone))}
        renderItem={(entry) => (
          <ListRow
            icon={ACTION_ICONS[entry.action] ?? 'pencil-outline'}
            title={entry.description}
            subtitle={joinDetails(formatTime(entry.createdAt, timeZone), entry.actorName)}
          />
        )}
        empty={
          <EmptyState icon="history" title="Nothing logged yet" message="No staff member has opened this record." />
        }
      />
    </Screen>
  );
}
