import {createContext, useCallback, useContext, useEffect, useState} from 'react';
import {View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles} from '../theme';
import {useAnnouncement} from '../utilities/useAnnouncement';
import {Icon} from './Icon';
import {Text} from './Text';

const DURATIONS_MS = {success: 4000, error: 8000};
// Clears a tab bar with a footer button above it.
const BOTTOM_OFFSET = 144;

const SnackbarContext = createContext(null);

function Snackbar({message, tone}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <KeyboardStickyView
      offset={{opened: insets.bottom}}
      style={[styles.layer, {bottom: BOTTOM_OFFSET + insets.bottom}]}
    >
      <View role="status" aria-live="polite" style={styles.snackbar}>
        <Icon name={tone === 'error' ? 'alert-circle-outline' : 'check-circle-outline'} size={20} color="background" />
        <Text color="background" style={styles.fill}>
          {message}
        </Text>
      </View>
    </KeyboardStickyView>
  );
}

export function SnackbarProvider({children}) {
  const styles = useStyles();
  const [snackbar, setSnackbar] = useState(null);
  const showSnackbar = useCallback((message, {tone = 'success'} = {}) => setSnackbar({message, tone}), []);

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    const timer = setTimeout(() => setSnackbar(null), DURATIONS_MS[snackbar.tone]);
    return () => clearTimeout(timer);
  }, [snackbar]);

  // Otherwise it would cover the main button of a sheet that the touch opens. An error stays for its full duration.
  function hideSuccessMessage() {
    if (snackbar?.tone === 'success') {
      setSnackbar(null);
    }
  }

  return (
    <SnackbarContext.Provider value={showSnackbar}>
      <View onTouchStart={hideSuccessMessage} style={styles.fill}>
        {children}
      </View>
      {snackbar ? <Snackbar {...snackbar} /> : null}
    </SnackbarContext.Provider>
  );
}

/** Returns `showSnackbar(message, {tone})`, where `tone` is 'success' or 'error'. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  fill: {flex: 1},
  layer: {position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none'},
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.text,
  },
}));
