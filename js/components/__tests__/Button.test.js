import {screen} from '@testing-library/react-native';
import {ActivityIndicator} from 'react-native';
import {pressButton} from '../../../test/interactions';
import {ConnectionContext} from '../../utilities/ConnectionContext';
import {Button} from '../Button';
import {useConfirm} from '../ConfirmDialog';
import {renderComponent} from './renderComponent';

test('does not fire again while the first press is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  await renderComponent(<Button label="Save" onPress={onPress} />);

  await pressButton('Save');
  await pressButton('Save');

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', {name: 'Save'})).toBeBusy();
});

test('shows no spinner until its confirmation is answered', async () => {
  function DeleteButton() {
    const confirm = useConfirm();
    return <Button label="Delete" onPress={() => confirm({title: 'Delete?'}).then(() => new Promise(() => {}))} />;
  }
  await renderComponent(<DeleteButton />);

  await pressButton('Delete');
  expect(screen.UNSAFE_queryByType(ActivityIndicator)).toBeNull();

  await pressButton('OK');
  expect(screen.UNSAFE_queryByType(ActivityIndicator)).not.toBeNull();
});

test('only a button that requires a connection is disabled offline', async () => {
  await renderComponent(
    <ConnectionContext.Provider value={{isOffline: true}}>
      <Button label="Book" requiresConnection />
      <Button label="Call" />
    </ConnectionContext.Provider>,
  );

  expect(screen.getByRole('button', {name: 'Book'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Call'})).toBeEnabled();
});
