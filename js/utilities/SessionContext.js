import {createContext, useContext} from 'react';

export const SessionContext = createContext(null);

/**
 * Returns the fields of `GET /me` (`account`, `member`, `practice`, `dependants`) and:
 * - `role`: the member's role, or 'signedOut', or 'noPractice'; null until `GET /me` is known
 * - `timeZone`, `isStaff`, `isAdmin`
 * - `chosenPatientId`, `choosePatient(patientId)`: the "for whom" switch; screens read it with `usePatientId`
 * - `origin`: why this session began (see `createSessionManager`)
 * - `startSession(token)`, `signOut()`
 * - `getAuthenticatedSource(path, params)`: `{uri, headers}` for an image or a download
 */
export function useSession() {
  return useContext(SessionContext);
}
