import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {createStyles, useTheme} from '../../theme';

export const useInputStyles = createStyles(({colors, fonts, radius, sizes, spacing, typography}) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    // The padding gives way to the thicker border, so that content does not move on focus.
    padding: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  focused: {padding: 0, borderWidth: 2, borderColor: colors.primary},
  invalid: {padding: 0, borderWidth: 2, borderColor: colors.error},
  readOnly: {backgroundColor: colors.neutralTint},
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 104, maxHeight: 240, textAlignVertical: 'top'},
}));

/** An outlined text input that is not bound to a form. */
export function Input({leading, trailing, invalid = false, onFocus, onBlur, frameStyle, ...props}) {
  const {colors, isDark} = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.frame,
        props.readOnly && styles.readOnly,
        isFocused && styles.focused,
        invalid && styles.invalid,
        frameStyle,
      ]}
    >
      {leading}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        selectionColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing}
    </View>
  );
}
