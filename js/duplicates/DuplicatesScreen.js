import {createPagedQuery} from '../api/pagedQuery';
import {Avatar, EmptyState, ListRow, PagedList, Screen, SkeletonList, Text} from '../components';
import {formatDate} from '../utilities/PlainDate';

const useDuplicatePages = createPagedQuery('listDuplicates');

export function DuplicatesScreen({navigation}) {
  const query = useDuplicatePages({});
  return (
    <Screen title="Duplicate records" scroll={false}>
      <PagedList
        query={query}
        header={
          query.currentData?.results.length > 0 && (
            <Text color="textSecondary">Each of these has a second record with the same name and date of birth.</Text>
          )
        }
        skeleton={<SkeletonList hasAvatar />}
        empty={
          <EmptyState
            icon="account-multiple-check-outline"
            title="No duplicates"
            message="Records with the same name and date of birth appear here for you to compare."
          />
        }
        renderItem={(patient) => (
          <ListRow
            title={patient.fullName}
            subtitle={`Born ${formatDate(patient.dateOfBirth)}`}
            leading={<Avatar name={patient.fullName} />}
            onPress={() =>
              navigation.navigate('CompareRecords', {patientId: patient.originalId, duplicateId: patient.id})
            }
          />
        )}
      />
    </Screen>
  );
}
