import {useWatch} from 'react-hook-form';
import {ListRow, RowGroup, SwitchField, SwitchRow} from '../../components';
import {useConnection} from '../../utilities/ConnectionContext';
import {useSession} from '../../utilities/SessionContext';
import {usePendingCallback} from '../../utilities/usePendingCallback';
import {useInviteSheet} from '../invites/useInviteSheet';

/** Who signs in with the profile. For a new one, `optometrist` is undefined and the invite follows the save. */
export function AccountFields({optometrist, shouldInvite, onChangeShouldInvite}) {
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
        {!optometrist && !isMe && (
          <SwitchRow
            label="Invite to sign in"
            hint="Get a code for their own login when you save"
            value={shouldInvite}
            onValueChange={onChangeShouldInvite}
          />
        )}
        {optometrist && !hasAccount && !isMe && (
          <ListRow
            title="Invite to sign in"
            subtitle="Get a code for their own login"
            disabled={isOffline || isInviting}
            onPress={inviteOptometrist}
          />
        )}
      </RowGroup>
      {inviteSheet}
    </>
  );
}
