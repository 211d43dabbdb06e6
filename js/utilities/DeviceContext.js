import {createContext, useContext} from 'react';

export const DeviceContext = createContext(null);

/** Returns the device adapters that the entry point passed to `<App device>`. */
export function useDevice() {
  return useContext(DeviceContext);
}
