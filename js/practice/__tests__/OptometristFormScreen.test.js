import {screen} from '@testing-library/react-native';
import {buildList} from '../../../test/fixtures';
import {pressButton, typeText} from '../../../test/interactions';
import {emitLiveChange, renderScreen} from '../../../test/render';
import {OptometristFormScreen} from '../optometrists/OptometristFormScreen';
import {OPTOMETRIST, SERVICE} from './fixtures';

test('a profile that an outdated list lacked is updated, and not created again', async () => {
  const {api} = await renderScreen(OptometristFormScreen, {
    role: 'admin',
    params: {optometristId: OPTOMETRIST.id},
    stubs: {
      listServices: buildList([SERVICE]),
      listOptometrists: buildList([]),
      getAvailability: {weeklyHours: [], timeOff: []},
      updateOptometrist: OPTOMETRIST,
    },
  });
  api.stub({listOptometrists: buildList([OPTOMETRIST])});
  await emitLiveChange(['optometrists']);
  await typeText('License number', 'OD-9000');

  await pressButton('Save profile');

  expect(api.getRequests('createOptometrist')).toEqual([]);
  expect(screen.getByText('Profile saved')).toBeOnTheScreen();
});
