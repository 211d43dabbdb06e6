import {createStyles} from '../../theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {Field} from './Field';
import {useInputStyles} from './Input';

/** Looks like a text field and opens a picker. `isInvalid` sets the error outline when the message is elsewhere. */
export function PickerButton({
  label,
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  onPress,
  disabled,
  isInvalid,
  ...fieldProps
}) {
  const inputStyles = useInputStyles();
  const styles = useStyles();
  return (
    <Field label={label} {...fieldProps}>
      <Touchable
        aria-label={`${label}, ${text || placeholder}`}
        accessibilityHint={fieldProps.error}
        onPress={onPress}
        disabled={disabled}
        style={[
          inputStyles.frame,
          disabled && inputStyles.readOnly,
          (isInvalid || fieldProps.error) && inputStyles.invalid,
        ]}
      >
        <Text color={text ? 'text' : 'textSecondary'} style={styles.text}>
          {text || placeholder}
        </Text>
        {icon ? <Icon name={icon} size={20} style={styles.icon} /> : null}
      </Touchable>
    </Field>
  );
}

const useStyles = createStyles(({spacing}) => ({
  text: {flex: 1, paddingLeft: spacing.md, paddingRight: spacing.xs, paddingVertical: spacing.sm},
  icon: {marginRight: spacing.md},
}));
