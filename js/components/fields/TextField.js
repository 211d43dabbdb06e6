import {useState} from 'react';
import {useController} from 'react-hook-form';
import {createStyles} from '../../theme';
import {IconButton} from '../Button';
import {Text} from '../Text';
import {Field} from './Field';
import {Input} from './Input';

const INPUT_PROPS_BY_KIND = {
  email: {inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false},
  phone: {inputMode: 'tel', autoComplete: 'tel'},
  name: {autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false},
  code: {inputMode: 'numeric', autoComplete: 'one-time-code'},
};

/** `limit` shows a character counter. Unlike `maxLength` it does not truncate pasted text; the schema refuses the excess. */
export function TextField({control, name, label, optional, hint, kind, limit, style, ...inputProps}) {
  const {field, fieldState} = useController({control, name});
  const text = String(field.value ?? '');
  const error = fieldState.error?.message;
  const counter = limit ? (
    <Text
      variant="secondary"
      color={text.length > limit ? 'error' : undefined}
      tabular
    >{`${text.length}/${limit}`}</Text>
  ) : null;
  return (
    <Field label={label} optional={optional} hint={hint} error={error} counter={counter} style={style}>
      <Input
        ref={field.ref}
        aria-label={label}
        accessibilityHint={error ?? hint}
        value={text}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        invalid={Boolean(error)}
        {...INPUT_PROPS_BY_KIND[kind]}
        {...inputProps}
      />
    </Field>
  );
}

export function PasswordField({isNew = false, ...props}) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function MultilineField(props) {
  return <TextField multiline {...props} />;
}

/** Keeps the typed text in the form; `createNumberSchema` converts it. */
export function NumberField({unit, ...props}) {
  const styles = useStyles();
  return (
    <TextField
      inputMode="numeric"
      trailing={
        unit ? (
          <Text color="textSecondary" style={styles.unit}>
            {unit}
          </Text>
        ) : null
      }
      {...props}
    />
  );
}

const useStyles = createStyles(({spacing}) => ({unit: {paddingRight: spacing.md}}));
