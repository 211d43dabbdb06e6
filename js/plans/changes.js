import {formatDate} from '../utilities/PlainDate';
import {PLAN_STATUSES} from './planSchema';

const formatText = (text) => text;
const formatOptionalDate = (date) => date && formatDate(date);

const PLAN_FIELDS = [
  {name: 'title', label: 'Title', format: formatText},
  {name: 'diagnosis', label: 'Diagnosis', format: formatText},
  {name: 'goals', label: 'Goals', format: formatText},
  {name: 'status', label: 'Status', format: (status) => PLAN_STATUSES[status].label},
  {name: 'followUpDate', label: 'Next follow-up', format: formatOptionalDate},
];
const ITEM_FIELDS = [{name: 'text'}, {name: 'dueDate'}, {name: 'done'}];

const findItem = (plan, id) => plan.items.find((item) => item.id === id);

function formatItem({text, dueDate, done}) {
  return [text, dueDate && `due ${formatDate(dueDate)}`, done && 'done'].filter(Boolean).join(', ');
}

function listItemChanges(previous, item) {
  if (!previous) {
    return [{key: item.id, label: 'Step added', after: formatItem(item)}];
  }
  const dueDates = {before: formatOptionalDate(previous.dueDate), after: formatOptionalDate(item.dueDate)};
  const changesByField = {
    text: {label: 'Step reworded', before: previous.text, after: item.text},
    dueDate: {label: `Due date of “${item.text}”`, ...dueDates},
    done: {label: item.done ? 'Step done' : 'Step reopened', after: item.text},
  };
  return ITEM_FIELDS.filter(({name}) => previous[name] !== item[name]).map(({name}) => ({
    key: `${item.id}.${name}`,
    ...changesByField[name],
  }));
}

/** Returns `[{key, label, before, after}]`. A `key` identifies the same field in any pair of versions. */
export function listChanges(previous, plan) {
  return [
    ...PLAN_FIELDS.filter(({name}) => previous[name] !== plan[name]).map(({name, label, format}) => ({
      key: name,
      label,
      before: format(previous[name]),
      after: format(plan[name]),
    })),
    ...plan.items.flatMap((item) => listItemChanges(findItem(previous, item.id), item)),
    ...previous.items
      .filter((item) => !findItem(plan, item.id))
      .map((item) => ({key: item.id, label: 'Step removed', before: formatItem(item)})),
  ];
}

function mergeFields(fields, base, local, remote) {
  return Object.fromEntries(fields.map(({name}) => [name, local[name] === base?.[name] ? remote[name] : local[name]]));
}

function mergeItem(id, base, local, remote) {
  if (local && remote) {
    return [{id, ...mergeFields(ITEM_FIELDS, base, local, remote)}];
  }
  // An item that one side removed survives only if the other side edited it.
  const item = local ?? remote;
  return base && ITEM_FIELDS.every(({name}) => item[name] === base[name]) ? [] : [item];
}

/** A three-way merge of two edits of `base`. Where both changed one field, `local` wins. */
export function mergePlans(base, local, remote) {
  const itemIds = [...new Set([...remote.items, ...local.items].map(({id}) => id))];
  return {
    ...mergeFields(PLAN_FIELDS, base, local, remote),
    items: itemIds.flatMap((id) => mergeItem(id, findItem(base, id), findItem(local, id), findItem(remote, id))),
  };
}
