import {useState} from 'react';
import {useListStaffQuery} from '../../api/generatedApi';
import {ActionMenu, Button, ListRow, PagedList, Screen, SkeletonList, Text} from '../../components';
import {joinDetails} from '../../utilities/Formatting';
import {useSession} from '../../utilities/SessionContext';
import {OptometristAvatar} from '../optometrists/OptometristAvatar';
import {useStaffActions} from './useStaffActions';

const SECTION_TITLES = {admin: 'Admins', optometrist: 'Optometrists'};

function StaffRow({staffMember, onPress}) {
  const {member} = useSession();
  const {id, displayName, email, isOwner, optometristId} = staffMember;
  return (
    <ListRow
      leading={<OptometristAvatar optometristId={optometristId} name={displayName} />}
      title={displayName}
      subtitle={joinDetails(id === member.id && 'You', isOwner && 'Owner', email !== displayName && email)}
      onPress={onPress}
    />
  );
}

export function StaffScreen({navigation}) {
  const query = useListStaffQuery();
  const getStaffActions = useStaffActions();
  const [selectedId, setSelectedId] = useState(null);
  const selectedMember = query.currentData?.results.find(({id}) => id === selectedId);

  return (
    <Screen
      title="Staff accounts"
      scroll={false}
      footer={
        query.currentData && (
          <Button icon="plus" label="Invite staff" requiresConnection onPress={() => navigation.navigate('Invites')} />
        )
      }
    >
      <PagedList
        query={query}
        skeleton={<SkeletonList hasAvatar />}
        getSectionTitle={({role}) => SECTION_TITLES[role]}
        renderItem={(staffMember) => (
          <StaffRow
            staffMember={staffMember}
            onPress={getStaffActions(staffMember).length > 0 ? () => setSelectedId(staffMember.id) : undefined}
          />
        )}
        footer={
          query.currentData && <Text variant="secondary">Only the owner can remove an admin or change their role.</Text>
        }
      />
      {selectedMember && (
        <ActionMenu
          visible
          title={selectedMember.displayName}
          actions={getStaffActions(selectedMember)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
}
