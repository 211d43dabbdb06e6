import {useEffect, useState} from 'react';
import {useConfirm, useSnackbar} from '../../components';
import {useDevice} from '../../utilities/DeviceContext';
import {useSession} from '../../utilities/SessionContext';
import {useIsAppActive} from '../../utilities/useIsAppActive';
import {useDependant} from '../../utilities/usePatientId';
import {addEvent, hasCalendarAccess} from './calendarEvents';
import {updateCalendarState, useCalendarState} from './calendarStore';

const DENIAL_EXPLANATION = {
  title: 'Calendar access is off',
  message:
    'Fovea can’t add visits to your calendar, so this button will be hidden. ' +
    'To get it back, allow calendar access in your phone’s settings.',
  cancelLabel: null,
};

/** Returns the Button props that add `appointment` to the device calendar, or null once a denial was explained. */
export function useCalendarAction(appointment) {
  const device = useDevice();
  const {practice} = useSession();
  const dependant = useDependant(appointment.patientId);
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const isAppActive = useIsAppActive();
  const {links, isDenialExplained} = useCalendarState();
  const [hasAccess, setHasAccess] = useState(false);
  const isAdded = appointment.id in links;

  // The patient can grant access in the phone's settings and come back.
  useEffect(() => {
    if (isAppActive && isDenialExplained) {
      hasCalendarAccess(device).then(setHasAccess);
    }
  }, [device, isAppActive, isDenialExplained]);

  async function addToCalendar() {
    try {
      if ((await device.calendar.requestPermission()) === 'granted') {
        await addEvent(device, {appointment, practice, dependant});
        showSnackbar(isAdded ? 'This visit is in your calendar' : 'Added to your calendar');
      } else {
        await updateCalendarState(device, () => ({isDenialExplained: true}));
        confirm(DENIAL_EXPLANATION);
      }
    } catch {
      showSnackbar('Couldn’t add this visit to your calendar.', {tone: 'error'});
    }
  }

  if (isDenialExplained && !hasAccess) {
    return null;
  }
  return {
    label: isAdded ? 'In your calendar' : 'Add to calendar',
    icon: isAdded ? 'calendar-check' : 'calendar-plus',
    onPress: addToCalendar,
  };
}
