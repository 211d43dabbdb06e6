import {useWatch} from 'react-hook-form';
import {ListRow, RowGroup, SwitchField} from '../../components';
import {useConnection} from '../../utilities/ConnectionContext';
import {useSession} from '../../utilities/SessionContext';
import {usePendingCallback} from '../../utilities/usePendingCallback';
import {useInviteSheet} from '../invites/useInviteSheet';

/** Who signs in with the profile. `optometrist` is undefined for a new profile. */
export function AccountFields({optometrist}) {
  const {member} = useSession();
  const {isOffline} = useConnection();
  const {createInvite, inviteSheet} = useInviteSheet();
  const [inviteOptometrist, isInviting] = usePendingCallback(() =>
    createInvite({role: 'optometrist', targetId: optometrist.id}),
  );
  const isMe = useWatch({name: 'isMe'});
  const isOwnProfile = member.optometristId === optometrist?.id;
  const hasAccount = Boolean(optometrist?.hasAccount);
  const canLinkToSelf = isMe || isOwnProfile || (!hasAccount && !member.optometristId);

  return (
    <>
      <RowGroup>
        {canLinkToSelf && <SwitchField name="isMe" label="This is me" hint="See patients with your own login" />}
        {hasAccount && !canLinkToSelf && (
          <ListRow icon="account-check-outline" title="Has an account" subtitle="Manage it in Staff accounts" />
        )}
        {!hasAccount && !isMe && (
          <ListRow
            title="Invite to sign in"
            subtitle={optometrist ? 'Get a code for their own login' : 'Available once the profile is saved'}
            disabled={!optometrist || isOffline || isInviting}
            chevron={Boolean(optometrist)}
            onPress={inviteOptometrist}
          />
        )}
      </RowGroup>
      {inviteSheet}
    </>
  );
}
