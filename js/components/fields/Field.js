import {View} from 'react-native';
import {createStyles} from '../../theme';
import {InlineIcon} from '../Icon';
import {Row} from '../Layout';
import {Text} from '../Text';

/** Returns the message of a react-hook-form `error`, or of its first item when the field holds a list. */
export function getErrorMessage(error) {
  return Array.isArray(error) ? error.find(Boolean)?.message : (error?.message ?? error?.root?.message);
}

export function FieldError({message}) {
  const styles = useStyles();
  if (!message) {
    return null;
  }
  return (
    <Row role="alert" aria-live="polite" gap="xs">
      <InlineIcon name="alert-circle-outline" size={18} color="error" />
      <Text variant="secondary" color="error" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

/** The label above a control, and the error or hint under it. */
export function Field({label, optional = false, hint, error, counter, style, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text variant="label">
          {label}
          {optional && <Text variant="secondary"> (optional)</Text>}
        </Text>
      ) : null}
      {children}
      {error || hint || counter ? (
        <Row align="flex-start">
          <View style={styles.message}>
            {error ? <FieldError message={error} /> : hint ? <Text variant="secondary">{hint}</Text> : null}
          </View>
          {counter}
        </Row>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(() => ({field: {gap: 6}, message: {flex: 1}}));
