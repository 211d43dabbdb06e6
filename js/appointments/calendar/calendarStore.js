import {useEffect, useState} from 'react';
import {useDevice} from '../../utilities/DeviceContext';

const STORAGE_KEY = 'calendar';

/** `links` maps an appointment's id to `{eventId, revision}`: its calendar event, and the revision that it shows. */
const INITIAL_STATE = {links: {}, isDenialExplained: false};

const listeners = new Set();
let lastUpdate = Promise.resolve();

async function readCalendarState(device) {
  const text = await device.storage.getItem(STORAGE_KEY);
  return text ? JSON.parse(text) : INITIAL_STATE;
}

/**
 * Merges the result of `getChanges(state)` into the stored state. Updates run one at a time, so that two of them
 * cannot each create an event for one appointment.
 */
export function updateCalendarState(device, getChanges) {
  const update = lastUpdate.then(async () => {
    const state = await readCalendarState(device);
    const changes = await getChanges(state);
    if (changes) {
      const nextState = {...state, ...changes};
      await device.storage.setItem(STORAGE_KEY, JSON.stringify(nextState));
      listeners.forEach((listener) => listener(nextState));
    }
  });
  lastUpdate = update.catch(() => {});
  return update;
}

export function useCalendarState() {
  const device = useDevice();
  const [state, setState] = useState(INITIAL_STATE);

  useEffect(() => {
    listeners.add(setState);
    lastUpdate.then(() => readCalendarState(device)).then(setState);
    return () => listeners.delete(setState);
  }, [device]);

  return state;
}
