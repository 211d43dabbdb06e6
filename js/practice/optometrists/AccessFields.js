import {useWatch} from 'react-hook-form';
import {Button, Column, ListRow, RowGroup, SectionHeader, SwitchField, Text} from '../../components';
import {useSession} from '../../utilities/SessionContext';
import {useInviteSheet} from '../invites/useInviteSheet';

/** Who signs in with the profile, and whether it takes bookings. `optometrist` is undefined for a new profile. */
export function AccessFields({optometrist}) {
  const {member} = useSession();
  const {createInvite, inviteSheet} = useInviteSheet();
  const isMe = useWatch({name: 'isMe'});
  const isOwnProfile = member.optometristId === optometrist?.id;
  const hasAccount = Boolean(optometrist?.hasAccount);
  const canLinkToSelf = isMe || isOwnProfile || (!hasAccount && !member.optometristId);
  const needsInvite = !hasAccount && !isMe;

  return (
    <Column>
      <SectionHeader title="Access" />
      <RowGroup>
        {canLinkToSelf && <SwitchField name="isMe" label="This is me" hint="See patients with your own login" />}
        {hasAccount && !isOwnProfile && (
          <ListRow icon="account-check-outline" title="Has an account" subtitle="Manage it in Staff accounts" />
        )}
        <SwitchField name="active" label="Active" hint="Patients can book this optometrist" />
      </RowGroup>
      {needsInvite && optometrist && (
        <Button
          variant="tonal"
          icon="email-plus-outline"
          label="Invite to sign in"
          requiresConnection
          onPress={() => createInvite({role: 'optometrist', targetId: optometrist.id})}
        />
      )}
      {needsInvite && !optometrist && (
        <Text variant="secondary">After you save, open the profile to invite them to sign in.</Text>
      )}
      {inviteSheet}
    </Column>
  );
}
