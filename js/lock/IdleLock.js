import {StyleSheet, View} from 'react-native';
import {OverlayProvider} from '../components';
import {LaunchScreen} from '../navigation/LaunchScreen';
import {useSession} from '../utilities/SessionContext';
import {useIsAppActive} from '../utilities/useIsAppActive';
import {LockScreen} from './LockScreen';
import {useIdleLock} from './useIdleLock';

const UNLOCKED_ORIGINS = ['signedIn', 'joined', 'practiceCreated'];

function StaffIdleLock({children}) {
  const {origin} = useSession();
  const {status, recordActivity, unlock} = useIdleLock({startsUnlocked: UNLOCKED_ORIGINS.includes(origin)});
  const isAppActive = useIsAppActive();
  const isLocked = status === 'locked';

  function observeTouch() {
    recordActivity();
    return false;
  }

  if (status === 'unknown') {
    return <LaunchScreen />;
  }
  return (
    <View style={styles.fill}>
      {/* The screens stay mounted under the lock, which is what preserves unsaved input. */}
      <View
        aria-hidden={isLocked}
        collapsable={false}
        onStartShouldSetResponderCapture={observeTouch}
        onChangeCapture={recordActivity}
        style={[styles.fill, isLocked && styles.concealed]}
      >
        {children}
      </View>
      {/* Otherwise the records would show for a frame on a return to the foreground, before the lock renders. */}
      {!isAppActive && (
        <View style={StyleSheet.absoluteFill}>
          <LaunchScreen />
        </View>
      )}
      {isLocked && (
        <View aria-modal role="dialog" aria-label="Fovea is locked" style={StyleSheet.absoluteFill}>
          <OverlayProvider>
            <LockScreen onUnlock={unlock} />
          </OverlayProvider>
        </View>
      )}
    </View>
  );
}

/** Covers `children` when a staff member has been idle. Patients are not locked. */
export function IdleLock({children}) {
  const {isStaff} = useSession();
  return isStaff ? <StaffIdleLock>{children}</StaffIdleLock> : children;
}

const styles = StyleSheet.create({fill: {flex: 1}, concealed: {opacity: 0, pointerEvents: 'none'}});
