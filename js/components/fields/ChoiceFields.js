import {useController} from 'react-hook-form';
import {createStyles} from '../../theme';
import {Icon} from '../Icon';
import {Column} from '../Layout';
import {ListRow, RowGroup} from '../ListRow';
import {SwitchRow} from '../Switch';
import {Tile, TileGrid} from '../Tile';
import {Field, getErrorMessage} from './Field';

const ICONS_BY_ROLE = {
  radio: {checked: 'radiobox-marked', unchecked: 'radiobox-blank'},
  checkbox: {checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline'},
};

/** A list row that is a radio or a checkbox. */
export function ChoiceRow({role = 'radio', checked, ...props}) {
  const icon = (
    <Icon name={ICONS_BY_ROLE[role][checked ? 'checked' : 'unchecked']} color={checked ? 'primary' : 'outline'} />
  );
  return <ListRow role={role} aria-checked={checked} leading={icon} chevron={false} {...props} />;
}

/** Radio rows for `options` (`{value, label, description, disabled}`) that are not bound to a form. */
export function RadioList({label, options, value, disabled = false, onChange}) {
  return (
    <Column gap="none" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ChoiceRow
          key={String(option.value)}
          title={option.label}
          subtitle={option.description}
          disabled={disabled || option.disabled}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Column>
  );
}

function Choices({role, label, options, columns, isChecked, onPress}) {
  const styles = useStyles();
  const groupProps = {role: role === 'radio' ? 'radiogroup' : 'group', 'aria-label': label};
  if (columns) {
    return (
      <TileGrid columns={columns} {...groupProps}>
        {options.map(({value, label: optionLabel, disabled}) => (
          <Tile
            key={String(value)}
            role={role}
            label={optionLabel}
            disabled={disabled}
            selected={isChecked(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </TileGrid>
    );
  }
  return (
    <RowGroup style={styles.rows} {...groupProps}>
      {options.map(({value, label: optionLabel, description, disabled}) => (
        <ChoiceRow
          key={String(value)}
          role={role}
          title={optionLabel}
          subtitle={description}
          disabled={disabled}
          checked={isChecked(value)}
          onPress={() => onPress(value)}
        />
      ))}
    </RowGroup>
  );
}

/** One of `options` (`{value, label, description, disabled}`), as rows or, given `columns`, as tiles. */
export function ChoiceField({control, name, options, columns, ...fieldProps}) {
  const {field, fieldState} = useController({control, name});
  return (
    <Field error={fieldState.error?.message} {...fieldProps}>
      <Choices
        role="radio"
        label={fieldProps.label}
        options={options}
        columns={columns}
        isChecked={(value) => value === field.value}
        onPress={field.onChange}
      />
    </Field>
  );
}

/** Like ChoiceField, but holds an array of values. */
export function MultiChoiceField({control, name, options, columns, ...fieldProps}) {
  const {field, fieldState} = useController({control, name});
  const values = field.value ?? [];
  const isChecked = (value) => values.includes(value);
  const toggleValue = (value) =>
    field.onChange(isChecked(value) ? values.filter((other) => other !== value) : [...values, value]);
  return (
    <Field error={getErrorMessage(fieldState.error)} {...fieldProps}>
      <Choices
        role="checkbox"
        label={fieldProps.label}
        options={options}
        columns={columns}
        isChecked={isChecked}
        onPress={toggleValue}
      />
    </Field>
  );
}

export function SwitchField({control, name, ...props}) {
  const {field, fieldState} = useController({control, name});
  return (
    <Field error={fieldState.error?.message}>
      <SwitchRow value={field.value} onValueChange={field.onChange} {...props} />
    </Field>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  rows: {paddingHorizontal: spacing.md, paddingVertical: 0, borderRadius: radius.field, borderColor: colors.outline},
}));
