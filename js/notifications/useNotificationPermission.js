import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDevice} from '../utilities/DeviceContext';
import {useIsAppActive} from '../utilities/useIsAppActive';

/** `permission` is null until it is known. It is read again when the user returns from the system settings. */
export function useNotificationPermission() {
  const {notifications} = useDevice();
  const isAppActive = useIsAppActive();
  const isFocused = useIsFocused();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    if (isAppActive && isFocused) {
      notifications.getPermission().then(setPermission);
    }
  }, [notifications, isAppActive, isFocused]);

  return {permission, requestPermission: () => notifications.requestPermission().then(setPermission)};
}
