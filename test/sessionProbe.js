import {useDispatch} from 'react-redux';
import {useConnection} from '../js/utilities/ConnectionContext';
import {MEMBER_ROLES} from '../js/utilities/roles';
import {useSession} from '../js/utilities/SessionContext';

const EmptyScreen = () => null;

/**
 * Returns `{features, current}`: a feature whose only screen calls `useQuery`, and what that screen last rendered with.
 * `current.query` is undefined while the session has no member.
 */
export function createProbe(useQuery) {
  const probe = {current: null};

  function MemberScreen() {
    probe.current = {query: useQuery(), session: useSession(), connection: useConnection(), dispatch: useDispatch()};
    return null;
  }

  function SignedOutScreen() {
    probe.current = {session: useSession()};
    return null;
  }

  const screens = [
    {name: 'Member', component: MemberScreen, roles: MEMBER_ROLES},
    {name: 'Other', component: EmptyScreen, roles: MEMBER_ROLES},
    {name: 'SignedOut', component: SignedOutScreen, roles: ['signedOut', 'noPractice']},
  ];
  probe.features = [{screens}];
  return probe;
}
