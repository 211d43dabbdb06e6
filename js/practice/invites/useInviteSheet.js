import {useRef, useState} from 'react';
import uuid from 'react-native-uuid';
import {useCreateInviteMutation} from '../../api/generatedApi';
import {useMutationFeedback} from '../../components';
import {InviteSheet} from './InviteSheet';

/**
 * Render `inviteSheet` in the screen. `createInvite({role, targetId?, forGuardian?})` creates a code and shows it,
 * or shows the failure; `showInvite(invite)` shows an existing one. `onFinish` follows a closed sheet or a failure.
 */
export function useInviteSheet({onFinish} = {}) {
  const [invite, showInvite] = useState(null);
  const [sendInvite] = useCreateInviteMutation();
  const runMutation = useMutationFeedback();
  // A retry reuses the client id of the failed request with the same role and target.
  const pendingClientIds = useRef({});

  async function createInvite({role, targetId, forGuardian}) {
    const requestKey = `${role}:${targetId}:${forGuardian}`;
    pendingClientIds.current[requestKey] ??= uuid.v4();
    const id = pendingClientIds.current[requestKey];
    const {data} = await runMutation(sendInvite({newInviteRequest: {id, role, targetId, forGuardian}}));
    if (data) {
      delete pendingClientIds.current[requestKey];
      showInvite(data);
    } else {
      onFinish?.();
    }
  }

  function closeSheet() {
    showInvite(null);
    onFinish?.();
  }

  const inviteSheet = invite && <InviteSheet invite={invite} onClose={closeSheet} />;
  return {createInvite, showInvite, inviteSheet};
}
