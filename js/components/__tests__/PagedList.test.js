import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {PagedList} from '../PagedList';
import {Text} from '../Text';
import {renderComponent} from './renderComponent';

const PAGE = {
  results: [
    {id: 1, name: 'Maya', group: 'Today'},
    {id: 2, name: 'Owen', group: 'Today'},
  ],
  next: null,
};

function renderList(query) {
  return renderComponent(
    <PagedList
      query={query}
      empty={<Text>Nobody yet</Text>}
      getSectionTitle={({group}) => group}
      renderItem={({name}) => <Text>{name}</Text>}
    />,
  );
}

test("shows the skeleton instead of the previous argument's data", async () => {
  await renderList({data: PAGE, isFetching: true});

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('Maya')).toBeNull();
});

test('shows the empty state for no results', async () => {
  await renderList({currentData: {results: []}});

  expect(screen.getByText('Nobody yet')).toBeOnTheScreen();
});

test('shows one heading for consecutive rows of a section', async () => {
  await renderList({currentData: PAGE});

  expect(screen.getAllByRole('heading', {name: 'Today'})).toHaveLength(1);
});

test('offers a retry when the first request fails', async () => {
  const refetch = jest.fn();
  await renderList({error: {status: 500, message: 'Server error'}, refetch});

  await pressButton('Try again');

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('keeps cached rows when a refetch fails', async () => {
  await renderList({currentData: PAGE, error: {status: 500, message: 'Server error'}});

  expect(screen.getByText('Maya')).toBeOnTheScreen();
});

test.each([403, 404])('hides cached rows after status %i', async (status) => {
  await renderList({currentData: PAGE, error: {status, message: 'Not available'}});

  expect(screen.getByText('Not available')).toBeOnTheScreen();
  expect(screen.queryByText('Maya')).toBeNull();
});

test('offers a retry when the next page fails', async () => {
  const loadMore = jest.fn();
  await renderList({currentData: {...PAGE, next: 'cursor'}, error: {status: 500}, loadMore});

  await pressButton('Try again');

  expect(loadMore).toHaveBeenCalledTimes(1);
});
