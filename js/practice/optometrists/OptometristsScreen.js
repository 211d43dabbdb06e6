import {useListOptometristsQuery} from '../../api/generatedApi';
import {Chip, ListRow, SkeletonList} from '../../components';
import {formatCount} from '../../utilities/Formatting';
import {useSession} from '../../utilities/SessionContext';
import {SetupListScreen} from '../SetupListScreen';
import {OptometristAvatar} from './OptometristAvatar';

const EMPTY_STATE = {
  icon: 'account-eye-outline',
  title: 'Add your first optometrist',
  message: 'A profile holds the specialties, services and weekly hours that patients book from.',
};

function getStatusChip({active, serviceIds, hasAccount}, isMe) {
  if (!active) {
    return null;
  }
  if (serviceIds.length === 0) {
    return {label: 'No services yet', tone: 'warning', icon: 'alert-outline'};
  }
  if (isMe) {
    return {label: 'You', tone: 'primary'};
  }
  return hasAccount ? null : {label: 'No account yet'};
}

function OptometristRow({optometrist, onPress}) {
  const {member} = useSession();
  const {id, displayName, specialties, serviceIds} = optometrist;
  const chip = getStatusChip(optometrist, id === member.optometristId);
  return (
    <ListRow
      leading={<OptometristAvatar optometristId={id} name={displayName} />}
      title={displayName}
      subtitle={specialties.join(', ') || (serviceIds.length > 0 && formatCount(serviceIds.length, 'service'))}
      chip={chip && <Chip {...chip} />}
      onPress={onPress}
    />
  );
}

export function OptometristsScreen({navigation}) {
  const query = useListOptometristsQuery();
  const optometrists = query.currentData?.results ?? [];
  return (
    <SetupListScreen
      title="Optometrists"
      query={query}
      items={[...optometrists.filter(({active}) => active), ...optometrists.filter(({active}) => !active)]}
      getSectionTitle={({active}) => (active ? null : 'Inactive')}
      skeleton={<SkeletonList hasAvatar />}
      empty={EMPTY_STATE}
      addLabel="Add optometrist"
      onAdd={() => navigation.navigate('OptometristForm')}
      renderItem={(optometrist) => (
        <OptometristRow
          optometrist={optometrist}
          onPress={() => navigation.navigate('OptometristForm', {optometristId: optometrist.id})}
        />
      )}
    />
  );
}
