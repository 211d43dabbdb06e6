import {useImperativeHandle, useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {localeFormats} from '../../utilities/Locale';
import {Column, Row} from '../Layout';
import {Text} from '../Text';
import {Field} from './Field';
import {Input} from './Input';

const PARTS = {
  day: {label: 'Day', placeholder: 'DD'},
  month: {label: 'Month', placeholder: 'MM'},
  year: {label: 'Year', placeholder: 'YYYY'},
};

function splitDate(date) {
  const [year = '', month = '', day = ''] = date.split('-');
  return {year, month, day};
}

/** An incomplete date is joined too, so that the schema reports it instead of treating it as empty. */
function joinDate({year, month, day}) {
  const padPart = (digits) => digits && digits.padStart(2, '0');
  return year || month || day ? `${year}-${padPart(month)}-${padPart(day)}` : '';
}

/** Three labelled inputs in the order of the phone's locale. Holds 'YYYY-MM-DD', or '' when empty. */
export function DateOfBirthField({control, name, label = 'Date of birth', ...fieldProps}) {
  const {field, fieldState} = useController({control, name});
  const date = field.value ?? '';
  // The form's value is padded, which would turn a typed "1" into "01" under the cursor.
  const [typedParts, setTypedParts] = useState(() => splitDate(date));
  const parts = joinDate(typedParts) === date ? typedParts : splitDate(date);
  const inputRefs = useRef([]);
  const error = fieldState.error?.message;

  useImperativeHandle(field.ref, () => ({focus: () => inputRefs.current[0]?.focus()}), []);

  function changePart(partName, index, text) {
    const digits = text.replace(/\D/g, '');
    const nextParts = {...parts, [partName]: digits};
    setTypedParts(nextParts);
    field.onChange(joinDate(nextParts));
    if (digits.length === PARTS[partName].placeholder.length && digits.length > parts[partName].length) {
      inputRefs.current[index + 1]?.focus();
    }
  }

  return (
    <Field label={label} error={error} {...fieldProps}>
      <Row align="flex-end">
        {localeFormats.dateOrder.map((partName, index) => (
          <Column key={partName} gap="xs" flex={partName === 'year' ? 3 : 2}>
            <Text variant="secondary" aria-hidden>
              {PARTS[partName].label}
            </Text>
            <Input
              ref={(input) => {
                inputRefs.current[index] = input;
              }}
              aria-label={`${label}, ${partName}`}
              accessibilityHint={error}
              inputMode="numeric"
              placeholder={PARTS[partName].placeholder}
              maxLength={PARTS[partName].placeholder.length}
              value={parts[partName]}
              onChangeText={(text) => changePart(partName, index, text)}
              onBlur={field.onBlur}
              invalid={Boolean(error)}
            />
          </Column>
        ))}
      </Row>
    </Field>
  );
}
