import {NavigationContext, NavigationRouteContext} from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import {FormProvider, useFormContext} from 'react-hook-form';
import {BackHandler, Keyboard, Platform, Pressable, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {Portal} from 'react-native-paper';
import {createStyles} from '../theme';

const ModalStackContext = createContext({modalIds: [], setModalIds: () => {}});

/** Hosts modal layers as ordinary views, which a later sibling can cover, and hides what is under them. */
export function ModalHost({children}) {
  const styles = useStyles();
  const [modalIds, setModalIds] = useState([]);
  const stack = useMemo(() => ({modalIds, setModalIds}), [modalIds]);
  return (
    <ModalStackContext.Provider value={stack}>
      <Portal.Host>
        <View aria-hidden={modalIds.length > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
    </ModalStackContext.Provider>
  );
}

/** Adds the caller to the modal stack while it is mounted, and returns whether another layer covers it. */
function useModalStack() {
  const id = useId();
  const {modalIds, setModalIds} = useContext(ModalStackContext);
  useEffect(() => {
    setModalIds((ids) => [...ids, id]);
    return () => setModalIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setModalIds]);
  return modalIds.slice(0, -1).includes(id);
}

function Backdrop({onDismiss, dimmed, style, children}) {
  const styles = useStyles();
  const isCovered = useModalStack();
  // The latest back handler runs first, so subscribing again for a new `onDismiss` would precede the lock screen's.
  const dismissLayer = useEffectEvent(onDismiss);

  useEffect(() => {
    if (Platform.OS !== 'android' || isCovered) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissLayer();
      return true;
    });
    return () => subscription.remove();
  }, [isCovered]);

  return (
    <View aria-hidden={isCovered} onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={() => onDismiss()}
        style={[StyleSheet.absoluteFill, dimmed && styles.scrim]}
      />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.fill}>
        <View style={[styles.fill, styles.passThrough, style]}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

// Unlike `useIsFocused`, this also works outside a navigator.
function useIsScreenFocused(navigation) {
  const subscribe = useCallback(
    (onChange) => {
      const removers = navigation ? ['focus', 'blur'].map((type) => navigation.addListener(type, onChange)) : [];
      return () => removers.forEach((remove) => remove());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Draws `children` above the navigator while the caller's screen is focused. A portal drops contexts, so it forwards them. */
export function ModalLayer({onDismiss, dimmed = true, style, children}) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const form = useFormContext();
  const isFocused = useIsScreenFocused(navigation);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  if (!isFocused) {
    return null;
  }
  return (
    <Portal>
      <NavigationContext.Provider value={navigation}>
        <NavigationRouteContext.Provider value={route}>
          <Backdrop onDismiss={onDismiss} dimmed={dimmed} style={style}>
            {form ? <FormProvider {...form}>{children}</FormProvider> : children}
          </Backdrop>
        </NavigationRouteContext.Provider>
      </NavigationContext.Provider>
    </Portal>
  );
}

const useStyles = createStyles(({colors}) => ({
  fill: {flex: 1},
  passThrough: {pointerEvents: 'box-none'},
  scrim: {backgroundColor: colors.scrim},
}));
