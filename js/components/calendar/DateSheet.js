import {Button} from '../Button';
import {Sheet} from '../Sheet';
import {DatePicker} from './DatePicker';

/** A month in a sheet that closes on a choice. `onClear` adds a button that removes the date. */
export function DateSheet({visible, title, onClose, onChange, onClear, ...pickerProps}) {
  function selectDate(date) {
    onChange(date);
    onClose();
  }

  function clearDate() {
    onClear();
    onClose();
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <DatePicker monthOnly onChange={selectDate} {...pickerProps} />
      {onClear ? <Button variant="text" label="Remove date" onPress={clearDate} /> : null}
    </Sheet>
  );
}
