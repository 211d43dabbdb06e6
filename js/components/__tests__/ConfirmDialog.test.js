import {screen, within} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {pressButton} from '../../../test/interactions';
import {Button, useConfirm} from '..';
import {renderComponent} from './renderComponent';

function ArchiveButton() {
  const confirm = useConfirm();
  return <Button label="Archive" onPress={() => confirm({title: 'Archive?', message: 'The record is kept.'})} />;
}

test('scrolls the message without the buttons', async () => {
  await renderComponent(<ArchiveButton />);

  await pressButton('Archive');

  const scrollView = within(screen.UNSAFE_getByType(ScrollView));
  expect(scrollView.getByText('The record is kept.')).toBeOnTheScreen();
  expect(scrollView.queryByRole('button')).toBeNull();
});
