import fs from 'node:fs';
import path from 'node:path';

// Jest's React Native environment resolves `yaml` to its untranspiled browser build.
const YAML = require(path.join(path.dirname(require.resolve('yaml/package.json')), 'dist'));

export const openApi = YAML.parse(fs.readFileSync(path.join(__dirname, '../server/openapi.yaml'), 'utf8'));

/** Each operation as `{operationId, method, path, status, responses}`; `status` is that of its success response. */
export const operations = Object.entries(openApi.paths).flatMap(([operationPath, pathItem]) =>
  Object.entries(pathItem).map(([method, {operationId, responses}]) => ({
    operationId,
    method: method.toUpperCase(),
    path: operationPath,
    status: Number(Object.keys(responses).find((status) => status.startsWith('2'))),
    responses,
  })),
);
