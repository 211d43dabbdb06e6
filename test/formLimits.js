import {z} from 'zod';
import {openApi} from './openApi';

const LIMIT_KEYWORDS = ['maxLength', 'minimum', 'maximum', 'maxItems'];

/** Merges references, `allOf` and unions into one schema. The first branch wins: later ones allow null or ''. */
function flattenSchema(schema) {
  const referencedSchema = schema.$ref && openApi.components.schemas[schema.$ref.split('/').at(-1)];
  const parts = [referencedSchema, ...(schema.allOf ?? schema.anyOf ?? schema.oneOf ?? [])].filter(Boolean);
  return Object.assign({}, ...parts.reverse().map(flattenSchema), schema);
}

/** Returns `{'weeklyHours[].weekday': {minimum: 0, maximum: 6}, ...}` with an entry for every field. */
function collectLimits(schema, fieldPath = '') {
  const flatSchema = flattenSchema(schema);
  const limits = LIMIT_KEYWORDS.filter((keyword) => Math.abs(flatSchema[keyword]) < Number.MAX_SAFE_INTEGER).map(
    (keyword) => [keyword, flatSchema[keyword]],
  );
  return Object.assign(
    fieldPath ? {[fieldPath]: Object.fromEntries(limits)} : {},
    flatSchema.items && collectLimits(flatSchema.items, `${fieldPath}[]`),
    ...Object.entries(flatSchema.properties ?? {}).map(([name, property]) =>
      collectLimits(property, fieldPath ? `${fieldPath}.${name}` : name),
    ),
  );
}

/**
 * Asserts that each field of the zod `formSchema` has the limits of the same field in the OpenAPI component
 * `componentName`. It reads the schema's output, so a number typed as text needs `.pipe(z.number().min(...))`.
 * `ignoredFields` names the form's fields that the request does not have in that form.
 */
export function expectFormLimitsToMatchApi(formSchema, componentName, {ignoredFields = []} = {}) {
  expect(Object.keys(openApi.components.schemas)).toContain(componentName);
  const apiLimits = collectLimits(openApi.components.schemas[componentName]);
  const formLimits = Object.entries(collectLimits(z.toJSONSchema(formSchema, {unrepresentable: 'any'}))).filter(
    ([fieldPath]) =>
      !ignoredFields.some(
        (name) => fieldPath === name || fieldPath.startsWith(`${name}[`) || fieldPath.startsWith(`${name}.`),
      ),
  );

  expect(formLimits).not.toHaveLength(0);
  expect(Object.fromEntries(formLimits)).toEqual(
    Object.fromEntries(formLimits.map(([fieldPath]) => [fieldPath, apiLimits[fieldPath]])),
  );
}
