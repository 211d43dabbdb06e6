import {listChanges, mergePlans} from '../changes';
import {buildPlan, COMPRESS, DROPS} from './fixtures';

const LENSES = {id: 'item-3', text: 'Try daily lenses', dueDate: null, done: false};
const BREAKS = {id: 'item-4', text: 'Take screen breaks', dueDate: null, done: false};

function mergeEdits(localEdit, remoteEdit) {
  return mergePlans(buildPlan(), buildPlan(localEdit), buildPlan(remoteEdit));
}

test('lists changed fields and added, edited and removed items', () => {
  const changes = listChanges(buildPlan(), buildPlan({followUpDate: null, items: [{...COMPRESS, done: true}, LENSES]}));

  expect(changes).toMatchObject([
    {label: 'Next follow-up', before: 'Apr 8, 2027', after: null},
    {label: 'Step done', after: 'Warm compress'},
    {label: 'Step added', after: 'Try daily lenses'},
    {label: 'Step removed', before: 'Use drops, done'},
  ]);
});

test('keeps edits of different fields from both sides', () => {
  expect(mergeEdits({title: 'Local'}, {followUpDate: null})).toMatchObject({title: 'Local', followUpDate: null});
});

test('keeps the local value of a field that both sides edited', () => {
  expect(mergeEdits({goals: 'Local'}, {goals: 'Remote'}).goals).toBe('Local');
});

test.each([
  ['both add an item', [DROPS, COMPRESS, LENSES], [DROPS, COMPRESS, BREAKS], [DROPS, COMPRESS, BREAKS, LENSES]],
  ['each removes an item', [DROPS], [COMPRESS], []],
  ['both add the same item', [LENSES], [LENSES], [LENSES]],
  [
    'they edit different fields of an item',
    [{...COMPRESS, text: 'Hot'}],
    [{...COMPRESS, done: true}],
    [{...COMPRESS, text: 'Hot', done: true}],
  ],
  ['the remote side removes an edited item', [{...DROPS, text: 'Gel'}], [], [{...DROPS, text: 'Gel'}]],
  ['the local side removes an edited item', [], [{...DROPS, text: 'Gel'}], [{...DROPS, text: 'Gel'}]],
])('merges items when %s', (_, localItems, remoteItems, expectedItems) => {
  expect(mergeEdits({items: localItems}, {items: remoteItems}).items).toEqual(expectedItems);
});
