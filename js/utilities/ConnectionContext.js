import {createContext, useContext} from 'react';

export const ConnectionContext = createContext({isOffline: false, lastUpdatedAt: null});

/**
 * Returns `{isOffline, lastUpdatedAt}`. `lastUpdatedAt` is set only while offline: the epoch milliseconds at which the
 * displayed data was fetched, or null.
 */
export function useConnection() {
  return useContext(ConnectionContext);
}
