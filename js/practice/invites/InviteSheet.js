import {View} from 'react-native';
import {useRevokeInviteMutation} from '../../api/generatedApi';
import {Button, Sheet, Text, useConfirm, useMutationFeedback} from '../../components';
import {createStyles} from '../../theme';
import {useDevice} from '../../utilities/DeviceContext';
import {useSession} from '../../utilities/SessionContext';
import {
  formatInviteCode,
  formatInviteExpiry,
  getInviteInstructions,
  getInviteLabel,
  getInviteMessage,
} from './inviteText';

// At a larger scale the code breaks across two lines.
const MAX_CODE_FONT_SCALE = 1.5;

/** Shows an `invite` of the API with its code, and shares or revokes it. */
export function InviteSheet({invite, onClose}) {
  const styles = useStyles();
  const {practice, timeZone} = useSession();
  const device = useDevice();
  const confirm = useConfirm();
  const runMutation = useMutationFeedback();
  const [revokeInvite] = useRevokeInviteMutation();

  function shareInvite() {
    return device.sharing.shareText({
      title: `Join ${practice.name} on Fovea`,
      message: getInviteMessage(invite, practice),
    });
  }

  async function confirmRevocation() {
    const isConfirmed = await confirm({
      title: 'Revoke this invite?',
      message: `The code ${formatInviteCode(invite.code)} will stop working.`,
      confirmLabel: 'Revoke',
      destructive: true,
    });
    if (isConfirmed && !(await runMutation(revokeInvite({inviteId: invite.id}), 'Invite revoked')).error) {
      onClose();
    }
  }

  return (
    <Sheet
      title={`${getInviteLabel(invite)} invite`}
      onClose={onClose}
      footer={
        <>
          <Button icon="share-variant-outline" label="Share invite" onPress={shareInvite} />
          <Button variant="destructive" label="Revoke invite" requiresConnection onPress={confirmRevocation} />
        </>
      }
    >
      {invite.targetName && (
        <Text>{`For ${invite.forGuardian ? 'a parent or carer of ' : ''}${invite.targetName}`}</Text>
      )}
      <View style={styles.codePanel}>
        <Text
          variant="title"
          color="primary"
          align="center"
          selectable
          maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
          accessibilityLabel={`Invite code ${[...invite.code].join(' ')}`}
          style={styles.code}
        >
          {formatInviteCode(invite.code)}
        </Text>
        <Text variant="secondary" align="center">
          {`Works once, until\n${formatInviteExpiry(invite, timeZone)}`}
        </Text>
      </View>
      <Text color="textSecondary">{getInviteInstructions(invite)}</Text>
    </Sheet>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  codePanel: {
    gap: spacing.xs,

    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  code: {letterSpacing: 3},
}));
