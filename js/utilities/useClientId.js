import {useCallback, useState} from 'react';
import uuid from 'react-native-uuid';

/**
 * Returns `[id, renewId]`. Retries of a create send the same `id`, so the server applies it once.
 * Call `renewId` after a success if the component stays mounted for another create.
 */
export function useClientId() {
  const [id, setId] = useState(() => uuid.v4());
  const renewId = useCallback(() => setId(uuid.v4()), []);
  return [id, renewId];
}
