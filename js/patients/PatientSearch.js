import {useEffect, useRef, useState} from 'react';
import {createPagedQuery} from '../api/pagedQuery';
import {Avatar, Button, Column, EmptyState, ListRow, PagedList, SearchField, SkeletonList} from '../components';
import {createStyles} from '../theme';
import {useConnection} from '../utilities/ConnectionContext';
import {getToday} from '../utilities/DateTime';
import {formatAge, joinDetails} from '../utilities/Formatting';
import {formatDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {AddPatientSheet} from './AddPatientSheet';
import {useStoredPatients} from './useStoredPatients';

export const SEARCH_DEBOUNCE_MS = 150;
const MAX_SEARCH_LENGTH = 200;

const usePatientPages = createPagedQuery('listPatients');

/** Holds the typed text and reports it to `onSearch` after a pause, so that a keystroke does not render the list. */
function DebouncedSearchField({onChangeText, onSearch, ...props}) {
  const [text, setText] = useState('');
  const searchText = text.trim();
  useEffect(() => {
    const timer = setTimeout(() => onSearch(searchText), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText, onSearch]);

  function changeText(newText) {
    setText(newText);
    onChangeText(newText);
  }

  return <SearchField value={text} onChangeText={changeText} {...props} />;
}

/** Keeps the previous rows while the next search loads, so that the list does not flash on each keystroke. */
function useLatestResults({currentData, isFetching}) {
  const [previousResults, setPreviousResults] = useState();
  useEffect(() => {
    if (currentData) {
      setPreviousResults(currentData.results);
    }
  }, [currentData]);
  return currentData?.results ?? (isFetching ? previousResults : undefined);
}

/** 'Mar 2, 1984 · 42 years' */
export function formatBirthDetails({dateOfBirth}, today) {
  return joinDetails(formatDate(dateOfBirth), formatAge(dateOfBirth, today));
}

function NoPatients({searchText, archived, addAction, onImport}) {
  if (searchText) {
    return (
      <EmptyState
        compact
        icon="account-search-outline"
        title={archived ? 'No archived patient matches' : 'No patient matches'}
        message="Try the start of a first or last name, or a whole date of birth."
        action={addAction}
      />
    );
  }
  return archived ? (
    <EmptyState
      icon="archive-outline"
      title="No archived patients"
      message="Archive a patient from their record when they leave the practice."
    />
  ) : (
    <EmptyState
      icon="account-multiple-outline"
      title="Add your first patient"
      message="A name and a date of birth are all you need."
      action={addAction}
      secondaryAction={onImport && {label: 'Import a patient list', onPress: onImport}}
    />
  );
}

function NoStoredPatients() {
  return (
    <EmptyState
      compact
      icon="cloud-off-outline"
      title="No record available offline"
      message="Offline, you can find by name only the records you’ve opened on this phone."
    />
  );
}

/**
 * A search field above the matching patients, for a Screen or Sheet with `scroll={false}`. `onSelect(patient)` gets
 * the tapped or newly added patient. `filter` is drawn under the field, and `header` above the rows until a search.
 * With `onImport`, a practice without patients is also offered the import.
 */
export function PatientSearch({
  onSelect,
  archived = false,
  canAdd = !archived,
  autoFocus = false,
  filter,
  header,
  onImport,
}) {
  const styles = useStyles();
  const today = getToday(useSession().timeZone);
  const [searchText, setSearchText] = useState('');
  // `searchText` lags behind the field, and a new patient's name needs every typed character.
  const typedTextRef = useRef('');
  const [isAdding, setIsAdding] = useState(false);
  const query = usePatientPages({q: searchText || undefined, archived});
  const patients = useLatestResults(query);
  const {isOffline} = useConnection();
  const storedPatients = useStoredPatients({searchText, archived, isEnabled: isOffline});
  const addAction = canAdd
    ? {label: 'Add a new patient', icon: 'plus', requiresConnection: true, onPress: () => setIsAdding(true)}
    : undefined;
  const listProps = storedPatients
    ? {
        query: {currentData: {results: storedPatients}, refetch: query.refetch},
        getSectionTitle: () => 'Available offline',
        empty: <NoStoredPatients />,
      }
    : {
        query,
        items: patients,
        empty: <NoPatients searchText={searchText} archived={archived} addAction={addAction} onImport={onImport} />,
        footer: addAction && searchText && patients?.length > 0 ? <Button variant="text" {...addAction} /> : null,
      };

  return (
    <Column flex={1} gap="sm">
      <Column gap="xs" style={styles.controls}>
        <DebouncedSearchField
          label="Search patients"
          placeholder="Name or date of birth"
          onChangeText={(text) => {
            typedTextRef.current = text;
          }}
          onSearch={setSearchText}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus={autoFocus}
        />
        {filter}
      </Column>
      <PagedList
        {...listProps}
        header={searchText ? null : header}
        skeleton={<SkeletonList rowCount={6} hasAvatar />}
        renderItem={(patient) => (
          <ListRow
            title={patient.fullName}
            subtitle={formatBirthDetails(patient, today)}
            leading={<Avatar name={patient.fullName} tone={patient.archived ? 'neutral' : undefined} />}
            onPress={() => onSelect(patient)}
          />
        )}
      />
      {isAdding && (
        <AddPatientSheet searchText={typedTextRef.current} onAdd={onSelect} onClose={() => setIsAdding(false)} />
      )}
    </Column>
  );
}

const useStyles = createStyles(({spacing}) => ({controls: {paddingHorizontal: spacing.lg}}));
