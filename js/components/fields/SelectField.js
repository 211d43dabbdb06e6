import {useState} from 'react';
import {useController} from 'react-hook-form';
import {Sheet} from '../Sheet';
import {RadioList} from './ChoiceFields';
import {PickerButton} from './PickerButton';

/** One of `options` (`{value, label, description, disabled}`), chosen in a sheet so that the form stays short. */
export function SelectField({name, label, options, initiallyOpen = false}) {
  const {field, fieldState} = useController({name});
  const [isOpen, setIsOpen] = useState(initiallyOpen);

  function selectValue(value) {
    field.onChange(value);
    setIsOpen(false);
  }

  return (
    <>
      <PickerButton
        label={label}
        text={options.find(({value}) => value === field.value)?.label}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <RadioList label={label} options={options} value={field.value} onChange={selectValue} />
      </Sheet>
    </>
  );
}
