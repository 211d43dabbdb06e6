import {isVolatile} from './cache/cachePolicy';
import {generatedApi} from './generatedApi';

/** The generated definitions (`query`, `providesTags`) by operation id. */
export const endpointDefinitions = {};

function enhanceDefinition(operationId, definition) {
  endpointDefinitions[operationId] = definition;
  if (isVolatile(definition.providesTags ?? [])) {
    definition.keepUnusedDataFor = 0;
  }
}

export const api = generatedApi.enhanceEndpoints({
  endpoints: Object.fromEntries(
    Object.keys(generatedApi.endpoints).map((operationId) => [
      operationId,
      (definition) => enhanceDefinition(operationId, definition),
    ]),
  ),
});
