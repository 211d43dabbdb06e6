import {useEffect, useMemo, useState, useSyncExternalStore} from 'react';
import {Provider} from 'react-redux';
import {useDevice} from '../utilities/DeviceContext';
import {STAFF_ROLES} from '../utilities/roles';
import {SessionContext} from '../utilities/SessionContext';
import {ConnectionProvider} from './ConnectionProvider';
import {useGetMeQuery} from './generatedApi';
import {LiveUpdates} from './live/LiveUpdates';
import {createSessionManager} from './sessionManager';

const NO_DEPENDANTS = [];

function getAccessKey({account, member, practice}) {
  return [account.id, practice?.id, member?.id, member?.role].join(':');
}

function getAccessChangeOrigin(previousMe, nextMe) {
  if (previousMe.member) {
    return 'accessChanged';
  }
  return nextMe.member?.isOwner ? 'practiceCreated' : 'joined';
}

function getRole(token, me) {
  if (!token) {
    return 'signedOut';
  }
  return me ? (me.member?.role ?? 'noPractice') : null;
}

/** Returns the `GET /me` that belongs to this session, and has the session replaced when the access in it changes. */
function useMe(session, manager) {
  const {data: fetchedMe, fulfilledTimeStamp} = useGetMeQuery(undefined, {skip: !session.token});
  const [me, setMe] = useState(session.initialMe);
  const hasAccessChanged = Boolean(me && fetchedMe) && getAccessKey(me) !== getAccessKey(fetchedMe);
  if (fetchedMe && fetchedMe !== me && !hasAccessChanged) {
    setMe(fetchedMe);
  }

  useEffect(() => {
    if (hasAccessChanged) {
      manager.changeAccess({me: fetchedMe, origin: getAccessChangeOrigin(me, fetchedMe)});
    } else if (fetchedMe) {
      session.cache.writeOwner({data: fetchedMe, fetchedAt: fulfilledTimeStamp});
    }
  }, [hasAccessChanged, me, fetchedMe, fulfilledTimeStamp, manager, session]);

  return me;
}

function SessionScope({session, manager, children}) {
  const me = useMe(session, manager);
  const [chosenPatientId, choosePatient] = useState(null);
  const value = useMemo(() => {
    const role = getRole(session.token, me);
    return {
      account: null,
      member: null,
      practice: null,
      dependants: NO_DEPENDANTS,
      ...me,
      chosenPatientId,
      choosePatient,
      role,
      timeZone: me?.practice?.timeZone,
      isStaff: STAFF_ROLES.includes(role),
      isAdmin: role === 'admin',
      origin: session.origin,
      startSession: manager.startSession,
      signOut: () => manager.signOut(me?.sessionId),
      getAuthenticatedSource: session.httpClient.getSource,
    };
  }, [session, manager, me, chosenPatientId]);

  return (
    <SessionContext value={value}>
      <ConnectionProvider>{children}</ConnectionProvider>
      {value.member && <LiveUpdates apiUrl={session.apiUrl} token={session.token} />}
    </SessionContext>
  );
}

/** Renders `children` afresh for each session, and `fallback` between sessions. */
export function SessionProvider({apiUrl, apiAdapter, cleanUps, fallback, children}) {
  const device = useDevice();
  const [manager] = useState(() => createSessionManager({device, apiUrl, apiAdapter, cleanUps}));
  const session = useSyncExternalStore(manager.subscribe, manager.getSession);

  useEffect(() => {
    manager.restoreSession();
    return () => {
      manager.closeSession();
    };
  }, [manager]);

  if (!session) {
    return fallback;
  }
  return (
    <Provider key={session.id} store={session.store}>
      <SessionScope session={session} manager={manager}>
        {children}
      </SessionScope>
    </Provider>
  );
}
