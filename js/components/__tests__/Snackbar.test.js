import {fireEvent, screen, within} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {Button} from '../Button';
import {useSnackbar} from '../Snackbar';
import {renderComponent} from './renderComponent';

jest.mock('react-native-keyboard-controller', () => {
  const {View} = require('react-native');
  return {
    ...require('react-native-keyboard-controller/jest'),
    KeyboardStickyView: (props) => <View testID="above-keyboard" {...props} />,
  };
});

function SaveButton({tone}) {
  const showSnackbar = useSnackbar();
  return <Button label="Save" onPress={() => showSnackbar('Draft saved', {tone})} />;
}

test('a snackbar stays above the keyboard', async () => {
  await renderComponent(<SaveButton />);
  await pressButton('Save');
  expect(within(screen.getByTestId('above-keyboard')).getByText('Draft saved')).toBeOnTheScreen();
});

test.each([
  ['success', false],
  ['error', true],
])('after the next touch, a snackbar with tone=%s is visible=%s', async (tone, expectedIsVisible) => {
  await renderComponent(<SaveButton tone={tone} />);
  await pressButton('Save');

  fireEvent(screen.getByRole('button', {name: 'Save'}), 'touchStart');

  expect(screen.queryByText('Draft saved') !== null).toBe(expectedIsVisible);
});
