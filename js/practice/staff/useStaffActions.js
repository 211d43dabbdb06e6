import {
  useChangeStaffRoleMutation,
  useRemoveStaffMemberMutation,
  useTransferOwnershipMutation,
} from '../../api/generatedApi';
import {useConfirm, useMutationFeedback} from '../../components';
import {useSession} from '../../utilities/SessionContext';

/** Returns a function that lists the ActionMenu actions that the signed-in admin has for a staff member. */
export function useStaffActions() {
  const {member} = useSession();
  const confirm = useConfirm();
  const runMutation = useMutationFeedback();
  const [changeStaffRole] = useChangeStaffRoleMutation();
  const [removeStaffMember] = useRemoveStaffMemberMutation();
  const [transferOwnership] = useTransferOwnershipMutation();

  function buildAction({question, message, successMessage, mutate, ...action}) {
    async function confirmAndMutate() {
      if (await confirm({title: question, message, confirmLabel: action.label, destructive: action.destructive})) {
        await runMutation(mutate(), successMessage);
      }
    }
    return {...action, requiresConnection: true, onPress: confirmAndMutate};
  }

  return function getStaffActions({id: memberId, displayName, role, isOwner, optometristId}) {
    const isAdmin = role === 'admin';
    if (isOwner || (isAdmin && !member.isOwner)) {
      return [];
    }
    const promotion = {
      label: 'Make admin',
      icon: 'shield-account-outline',
      question: `Make ${displayName} an admin?`,
      message: 'Admins can change the practice, invite staff, message patients and delete records.',
      successMessage: `${displayName} is now an admin`,
      mutate: () => changeStaffRole({memberId, staffRoleRequest: {role: 'admin'}}),
    };
    const demotion = {
      label: 'Make optometrist',
      icon: 'account-eye-outline',
      disabled: !optometristId,
      subtitle: !optometristId && 'They first need to mark a profile “This is me”',
      question: `Remove admin access from ${displayName}?`,
      message: 'They keep their schedule and access to patient records.',
      successMessage: `${displayName} is now an optometrist`,
      mutate: () => changeStaffRole({memberId, staffRoleRequest: {role: 'optometrist'}}),
    };
    const ownershipTransfer = {
      label: 'Transfer ownership',
      icon: 'key-outline',
      question: `Make ${displayName} the owner?`,
      message: 'You stay an admin, but only they can remove admins, export the practice or give ownership back.',
      successMessage: `${displayName} is now the owner`,
      mutate: () => transferOwnership({memberId}),
    };
    const removal = {
      label: 'Remove from practice',
      icon: 'account-remove-outline',
      destructive: true,
      question: `Remove ${displayName}?`,
      message: optometristId
        ? 'They are signed out everywhere. Their profile stays bookable until you deactivate it in Optometrists.'
        : 'They are signed out everywhere. Everything they wrote stays with the practice.',
      successMessage: `${displayName} was removed`,
      mutate: () => removeStaffMember({memberId}),
    };
    return (isAdmin ? [demotion, ownershipTransfer, removal] : [promotion, removal]).map(buildAction);
  };
}
