import {fireEvent, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {buildList} from '../../../test/fixtures';
import {buildPatient} from '../../../test/recordFixtures';
import {renderScreen} from '../../../test/render';
import {PatientsScreen} from '../PatientsScreen';

const getRenderItem = () => screen.UNSAFE_getByType(FlatList).props.renderItem;

test('a keystroke in the search field does not render the rows again', async () => {
  await renderScreen(PatientsScreen, {role: 'optometrist', stubs: {listPatients: buildList([buildPatient()])}});
  const renderItem = getRenderItem();

  fireEvent.changeText(screen.getByLabelText('Search patients'), 'M');

  expect(screen.getByDisplayValue('M')).toBeOnTheScreen();
  expect(getRenderItem()).toBe(renderItem);
});
