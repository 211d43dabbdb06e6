import {useState} from 'react';
import {useMarkHistoryEntryInErrorMutation} from '../../api/generatedApi';
import {createPagedQuery} from '../../api/pagedQuery';
import {ActionMenu, Avatar, Button, EmptyState, ListRow, PagedList, Text} from '../../components';
import {joinDetails} from '../../utilities/Formatting';
import {formatDate} from '../../utilities/PlainDate';
import {useSession} from '../../utilities/SessionContext';
import {describeErrorMark, enteredInErrorStyles, useErrorMarking} from '../enteredInError';
import {HistoryEntrySheet} from './HistoryEntrySheet';
import {HISTORY_KINDS} from './historyKinds';

const useHistoryPages = createPagedQuery('listHistoryEntries');

function HistoryRow({entry, onPress}) {
  const {timeZone} = useSession();
  const {label, icon, tone} = HISTORY_KINDS[entry.kind];
  const subtitle = `${joinDetails(label, formatDate(entry.recordedAt))}\n${entry.authorName}`;

  if (!entry.enteredInErrorAt) {
    return (
      <ListRow
        leading={<Avatar icon={icon} tone={tone} size={40} />}
        title={entry.text}
        subtitle={subtitle}
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      leading={<Avatar icon={icon} tone="neutral" size={40} />}
      title={
        <Text variant="rowTitle" color="textSecondary" style={enteredInErrorStyles.struckThrough}>
          {entry.text}
        </Text>
      }
      subtitle={subtitle}
    >
      <Text variant="label" color="warning">{`Entered in error. ${describeErrorMark(entry, timeZone)}`}</Text>
    </ListRow>
  );
}

export function HistoryTab({patient, header}) {
  const query = useHistoryPages({patientId: patient.id});
  const [selectedEntry, setSelectedEntry] = useState(null);
  const [markEntryInError] = useMarkHistoryEntryInErrorMutation();
  const createErrorMarkAction = useErrorMarking();

  return (
    <>
      <PagedList
        query={query}
        header={header}
        renderItem={(entry) => <HistoryRow entry={entry} onPress={() => setSelectedEntry(entry)} />}
        empty={
          <EmptyState
            compact
            icon="clipboard-text-outline"
            title="No history yet"
            message="Add allergies, conditions, medications, surgeries and family history."
          />
        }
      />
      {selectedEntry && (
        <ActionMenu
          visible
          title={HISTORY_KINDS[selectedEntry.kind].label}
          onClose={() => setSelectedEntry(null)}
          actions={[
            {
              ...createErrorMarkAction('entry', () => markEntryInError({entryId: selectedEntry.id})),
              subtitle: selectedEntry.text,
            },
          ]}
        />
      )}
    </>
  );
}

export function AddHistoryButton({patient}) {
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <Button icon="plus" label="Add to history" requiresConnection onPress={() => setIsAdding(true)} />
      {isAdding && <HistoryEntrySheet patientId={patient.id} onClose={() => setIsAdding(false)} />}
    </>
  );
}
