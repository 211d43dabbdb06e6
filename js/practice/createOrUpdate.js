/**
 * Returns the result of `create()`, or that of `update()` if the client id already exists. That happens when an
 * earlier create was applied, and the input has been edited since.
 */
export async function createOrUpdate({create, update}) {
  const result = await create();
  return result.error?.code === 'id_conflict' ? update() : result;
}
