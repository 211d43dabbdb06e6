import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {getInstant} from '../../schedule/__tests__/fixtures';
import {TimeOffCard} from '../TimeOffCard';

const PERIODS = Array.from({length: 200}, (_, index) => ({
  id: `off-${index}`,
  startAt: getInstant('14:00'),
  endAt: getInstant('15:00'),
  note: `Block ${index}`,
  affectedCount: index === 150 ? 1 : 0,
}));

async function renderCard() {
  const onEdit = jest.fn();
  await renderScreen(() => <TimeOffCard periods={PERIODS} onEdit={onEdit} />, {role: 'optometrist'});
  return onEdit;
}

test('the card shows the first ten blocks, and any later one that affects a visit', async () => {
  await renderCard();

  expect(screen.getAllByText(/^Block/)).toHaveLength(11);
  expect(screen.getByText('Block 150')).toBeOnTheScreen();
});

test('a later block is edited from the virtualised list of all', async () => {
  const onEdit = await renderCard();

  await pressButton('Show all 200');
  expect(screen.queryByText('Block 199')).not.toBeOnTheScreen();
  await pressButton(/Block 12/);

  expect(onEdit).toHaveBeenCalledWith(PERIODS[12]);
});
