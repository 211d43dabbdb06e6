import {createPagedQuery} from '../api/pagedQuery';
import {EmptyState, ListRow, PagedList, Screen} from '../components';

const useErrorPages = createPagedQuery('listImportErrors');

export function RowErrorItem({error}) {
  const {rowNumber, columnLetter, header, message} = error;
  const position = `Row ${rowNumber}, column ${columnLetter}`;
  return <ListRow title={header ? `${position} (${header})` : position} subtitle={message} />;
}

export function ImportErrorsScreen({route}) {
  const query = useErrorPages({importId: route.params.importId});
  return (
    <Screen title="Rows with errors" scroll={false}>
      <PagedList
        query={query}
        keyExtractor={({rowNumber, columnLetter, message}) => `${rowNumber} ${columnLetter} ${message}`}
        empty={<EmptyState icon="check" title="No errors" message="Go back to finish the import." />}
        renderItem={(error) => <RowErrorItem error={error} />}
      />
    </Screen>
  );
}
