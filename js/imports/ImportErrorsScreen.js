import {createPagedQuery} from '../api/pagedQuery';
import {EmptyState, Icon, ListRow, PagedList, Screen, SkeletonList, Text} from '../components';

const useErrorPages = createPagedQuery('listImportErrors');

export function RowErrorItem({error}) {
  const {rowNumber, columnLetter, header, message} = error;
  const position = `Row ${rowNumber}, column ${columnLetter}`;
  return (
    <ListRow
      leading={<Icon name="alert-circle-outline" color="error" />}
      title={header ? `${position} (${header})` : position}
      subtitle={message}
    />
  );
}

export function ImportErrorsScreen({route}) {
  const query = useErrorPages({importId: route.params.importId});
  return (
    <Screen title="Rows with errors" scroll={false}>
      <PagedList
        query={query}
        // No row can take focus, so the list itself must, for a keyboard to scroll it.
        tabIndex={0}
        header={
          query.currentData?.results.length > 0 && (
            <Text color="textSecondary">
              These rows are left out. Fix them in your file and import it again. Nobody is added twice.
            </Text>
          )
        }
        skeleton={<SkeletonList hasAvatar={false} />}
        keyExtractor={({rowNumber, columnLetter, message}) => `${rowNumber} ${columnLetter} ${message}`}
        empty={<EmptyState icon="check" title="No errors" message="Go back to finish the import." />}
        renderItem={(error) => <RowErrorItem error={error} />}
      />
    </Screen>
  );
}
