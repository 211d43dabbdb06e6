import {act, screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {BackHandler, Platform, StyleSheet} from 'react-native';
import {pressButton, typeText} from '../../../test/interactions';
import {ConnectionContext} from '../../utilities/ConnectionContext';
import {Button, FormSheet, OverlayProvider, Sheet, TextField} from '..';
import {renderComponent} from './renderComponent';

function NoteSheet({onClose}) {
  const form = useForm({defaultValues: {note: ''}});
  return (
    <FormSheet title="Time off" form={form} onClose={onClose}>
      <TextField name="note" label="Note" />
    </FormSheet>
  );
}

afterEach(() => jest.restoreAllMocks());

test('hides the screen under it from screen readers', async () => {
  await renderComponent(
    <>
      <Button label="Under" />
      <Sheet title="Actions" />
    </>,
  );

  expect(screen.queryByRole('button', {name: 'Under'})).toBeNull();
  expect(screen.getByRole('heading', {name: 'Actions'})).toBeOnTheScreen();
});

test('leaves room for the offline banner', async () => {
  await renderComponent(
    <ConnectionContext value={{isOffline: true}}>
      <OverlayProvider>
        <Sheet title="Actions" />
      </OverlayProvider>
    </ConnectionContext>,
  );

  expect(StyleSheet.flatten(screen.getByLabelText('Actions').props.style).marginTop).toBeGreaterThanOrEqual(52);
});

test("closes on Android's back button", async () => {
  const onClose = jest.fn();
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  jest.replaceProperty(Platform, 'OS', 'android');
  await renderComponent(<Sheet title="Actions" onClose={onClose} />);

  const [, handleBackPress] = addListener.mock.lastCall;
  await act(async () => handleBackPress());

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("Android's back button calls the latest onClose through its first subscription", async () => {
  const onClose = jest.fn();
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  jest.replaceProperty(Platform, 'OS', 'android');
  await renderComponent(<Sheet title="Actions" onClose={() => {}} />);

  screen.rerender(<Sheet title="Actions" onClose={onClose} />);
  const [, handleBackPress] = addListener.mock.calls[0];
  await act(async () => handleBackPress());

  expect(addListener).toHaveBeenCalledTimes(1);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['Keep editing', 0],
  ['Discard', 1],
])('closing a form sheet with unsaved input and answering "%s" calls onClose %i times', async (answer, expected) => {
  const onClose = jest.fn();
  await renderComponent(<NoteSheet onClose={onClose} />);
  await typeText('Note', 'Conference');

  await pressButton('Close');
  await pressButton(answer);

  expect(onClose).toHaveBeenCalledTimes(expected);
});
