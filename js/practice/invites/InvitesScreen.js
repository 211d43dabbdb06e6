import {useState} from 'react';
import {useListOptometristsQuery} from '../../api/generatedApi';
import {createPagedQuery} from '../../api/pagedQuery';
import {ActionMenu, Avatar, Button, EmptyState, ListRow, PagedList, Screen, SkeletonList, Text} from '../../components';
import {getDateInZone, getToday} from '../../utilities/DateTime';
import {joinDetails} from '../../utilities/Formatting';
import {formatDayDistance} from '../../utilities/PlainDate';
import {useSession} from '../../utilities/SessionContext';
import {usePendingCallback} from '../../utilities/usePendingCallback';
import {formatInviteCode, getInviteLabel, INVITE_ROLES} from './inviteText';
import {useInviteSheet} from './useInviteSheet';

const useInvitePages = createPagedQuery('listInvites');

function InviteRow({invite, onPress}) {
  const {timeZone} = useSession();
  const {icon} = INVITE_ROLES[invite.role];
  const expiry = formatDayDistance(getDateInZone(invite.expiresAt, timeZone), getToday(timeZone));
  return (
    <ListRow leading={<Avatar icon={icon} tone="primary" />} title={formatInviteCode(invite.code)} onPress={onPress}>
      <Text variant="secondary">{joinDetails(getInviteLabel(invite), invite.targetName)}</Text>
      <Text variant="secondary">{`Expires ${expiry}`}</Text>
    </ListRow>
  );
}

/** Asks for the role and, for an optometrist, for the profile. Calls `onChoose({role, targetId?})`. */
function NewInviteMenus({openMenu, setOpenMenu, onChoose}) {
  const profiles = useListOptometristsQuery().currentData?.results ?? [];
  const unlinkedProfiles = profiles.filter(({active, hasAccount}) => active && !hasAccount);
  const closeMenu = () => setOpenMenu(null);

  function chooseRole(role) {
    return role === 'optometrist' && unlinkedProfiles.length > 0 ? setOpenMenu('profile') : onChoose({role});
  }

  const roleActions = Object.entries(INVITE_ROLES).map(([role, {label, icon, description}]) => ({
    label,
    icon,
    subtitle: description,
    onPress: () => chooseRole(role),
  }));
  const profileActions = [
    ...unlinkedProfiles.map(({id, displayName}) => ({
      label: displayName,
      icon: 'account-eye-outline',
      onPress: () => onChoose({role: 'optometrist', targetId: id}),
    })),
    {
      label: 'Someone new',
      icon: 'plus',
      subtitle: 'Their profile is created when they join',
      onPress: () => onChoose({role: 'optometrist'}),
    },
  ];

  return (
    <>
      <ActionMenu visible={openMenu === 'role'} title="Who is it for?" actions={roleActions} onClose={closeMenu} />
      <ActionMenu
        visible={openMenu === 'profile'}
        title="Which optometrist?"
        actions={profileActions}
        onClose={closeMenu}
      />
    </>
  );
}

export function InvitesScreen() {
  const query = useInvitePages({});
  const {createInvite, showInvite, inviteSheet} = useInviteSheet();
  const [createInviteOnce, isCreating] = usePendingCallback(createInvite);
  const [openMenu, setOpenMenu] = useState(null);
  const addAction = {
    label: 'New invite',
    icon: 'plus',
    busy: isCreating,
    requiresConnection: true,
    onPress: () => setOpenMenu('role'),
  };

  return (
    <Screen title="Invites" scroll={false} footer={query.currentData?.results.length > 0 && <Button {...addAction} />}>
      <PagedList
        query={query}
        skeleton={<SkeletonList hasAvatar />}
        getSectionTitle={() => 'Waiting to be used'}
        renderItem={(invite) => <InviteRow invite={invite} onPress={() => showInvite(invite)} />}
        empty={
          <EmptyState
            icon="email-plus-outline"
            title="No pending invites"
            message="Patients and staff join your practice with a code that lasts 7 days."
            action={addAction}
          />
        }
      />
      <NewInviteMenus openMenu={openMenu} setOpenMenu={setOpenMenu} onChoose={createInviteOnce} />
      {inviteSheet}
    </Screen>
  );
}
