/** Resources that are wrong as soon as they are old. They are never shown without a current response. */
const VOLATILE_TAGS = ['slots'];

/** Resources that are secret or of no use offline. They stay in memory only. */
const TRANSIENT_TAGS = [
  ...VOLATILE_TAGS,
  'audit',
  'exports',
  'imports',
  'invitations',
  'invites',
  'notifications',
  'pushes',
];

export function isVolatile(tagTypes) {
  return tagTypes.some((tagType) => VOLATILE_TAGS.includes(tagType));
}

export function isPersistable(tagTypes, queryArgument) {
  const isSearch = Boolean(queryArgument?.q);
  return !isSearch && !tagTypes.some((tagType) => TRANSIENT_TAGS.includes(tagType));
}
