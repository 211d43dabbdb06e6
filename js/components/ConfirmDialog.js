import {createContext, useCallback, useContext, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {createStyles} from '../theme';
import {Button} from './Button';
import {IsConfirmingContext} from './IsConfirmingContext';
import {ModalHost, ModalLayer} from './ModalLayer';
import {Text} from './Text';

const ConfirmContext = createContext(null);

function ConfirmDialog({title, message, confirmLabel = 'OK', cancelLabel = 'Cancel', destructive = false, onAnswer}) {
  const styles = useStyles();
  return (
    <ModalLayer onDismiss={() => onAnswer(false)} style={styles.layer}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="section" role="heading" aria-level={2}>
            {title}
          </Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
        </ScrollView>
        <View style={[styles.actions, cancelLabel && styles.withCancel]}>
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructiveFilled' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          {cancelLabel ? <Button label={cancelLabel} variant="text" onPress={() => onAnswer(false)} /> : null}
        </View>
      </View>
    </ModalLayer>
  );
}

export function ConfirmProvider({children}) {
  const [requests, setRequests] = useState([]);
  const confirm = useCallback(
    (options) => new Promise((resolve) => setRequests((pending) => [...pending, {options, resolve}])),
    [],
  );
  const [request] = requests;

  function answerRequest(isConfirmed) {
    setRequests((pending) => pending.filter((other) => other !== request));
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext.Provider value={confirm}>
      <IsConfirmingContext.Provider value={Boolean(request)}>
        <ModalHost>
          {children}
          {request ? <ConfirmDialog {...request.options} onAnswer={answerRequest} /> : null}
        </ModalHost>
      </IsConfirmingContext.Provider>
    </ConfirmContext.Provider>
  );
}

/** Returns `confirm({title, message, confirmLabel, cancelLabel, destructive})`, which resolves to a boolean. */
export function useConfirm() {
  return useContext(ConfirmContext);
}

const useStyles = createStyles(({colors, isDark, radius, spacing}) => ({
  layer: {alignItems: 'center', justifyContent: 'center', padding: spacing.xl},
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    // The dark scrim alone does not separate the dialog from the cards behind it.
    borderWidth: 1,
    borderColor: isDark ? colors.outline : colors.surface,
  },
  content: {gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.sm},
  actions: {gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.lg},
  withCancel: {paddingBottom: spacing.lg},
}));
