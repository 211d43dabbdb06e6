import {act} from '@testing-library/react-native';
import {buildList} from '../../../test/fixtures';
import {advanceTime, emitLiveChange, renderApp} from '../../../test/render';
import {createProbe} from '../../../test/sessionProbe';
import {useListServicesQuery} from '../generatedApi';
import {createPagedQuery} from '../pagedQuery';
import {useRefetchOnFocus} from '../useRefetchOnFocus';

const useInvitePages = createPagedQuery('listInvites');

/** Returns a stub that serves `ids` two to a page, with the next page's first id as the cursor. */
function servePages(ids) {
  return ({query: {cursor}}) => {
    const offset = cursor ? ids.indexOf(cursor) : 0;
    const rows = ids.slice(offset, offset + 2).map((id) => ({id}));
    return buildList(rows, ids[offset + 2] ?? null);
  };
}

async function renderTwoPages(ids) {
  const probe = createProbe(useInvitePages);
  const {api} = await renderApp({features: probe.features, stubs: {listInvites: servePages(ids)}});
  act(() => probe.current.query.loadMore());
  await advanceTime();
  return {api, probe, getIds: () => probe.current.query.currentData.results.map(({id}) => id)};
}

test('loadMore appends the next page', async () => {
  const {getIds} = await renderTwoPages(['a', 'b', 'c', 'd', 'e']);
  expect(getIds()).toEqual(['a', 'b', 'c', 'd']);
});

test('loadMore does nothing after the last page', async () => {
  const {api, probe} = await renderTwoPages(['a', 'b', 'c']);
  act(() => probe.current.query.loadMore());
  await advanceTime();
  expect(api.getRequests('listInvites')).toHaveLength(2);
});

test('an invalidation refetches the loaded pages with no gap or duplicate', async () => {
  const {api, getIds} = await renderTwoPages(['a', 'b', 'c', 'd', 'e']);
  api.stub({listInvites: servePages(['new', 'a', 'b', 'c', 'd', 'e'])});
  await emitLiveChange(['invites']);
  expect(getIds()).toEqual(['new', 'a', 'b', 'c']);
});

test('useRefetchOnFocus refetches on a return to the screen and not on its first focus', async () => {
  function useServices() {
    useRefetchOnFocus(useListServicesQuery());
  }
  const {features} = createProbe(useServices);
  const {api, navigation} = await renderApp({features, stubs: {listServices: buildList([])}});
  expect(api.getRequests('listServices')).toHaveLength(1);
  act(() => navigation.navigate('Other'));
  act(() => navigation.goBack());
  await advanceTime();
  expect(api.getRequests('listServices')).toHaveLength(2);
});
