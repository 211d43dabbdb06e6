// Builds generatedApi.d.ts from the syntax of the generated TypeScript. The compiler's own declaration emit infers
// and expands every hook's type, which takes seconds and makes the file many times larger.
const ts = require('typescript');

const HEADER = `import type {
  Api,
  BaseQueryFn,
  MutationDefinition,
  QueryDefinition,
  TypedUseLazyQuery,
  TypedUseMutation,
  TypedUseQuery,
} from '@reduxjs/toolkit/query/react';

export declare const addTagTypes: readonly string[];`;

/** Finds every `name: build.query<ResponseType, ArgumentType>(...)`, and the same for mutations. */
function findEndpoints(node) {
  if (ts.isPropertyAssignment(node) && ts.isCallExpression(node.initializer) && node.initializer.typeArguments) {
    const [responseType, argumentType] = node.initializer.typeArguments.map((type) => type.getText());
    const isQuery = node.initializer.expression.name.text === 'query';
    return [{name: node.name.text, isQuery, responseType, argumentType}];
  }
  return node.getChildren().flatMap(findEndpoints);
}

function declareEndpoint({name, isQuery, responseType, argumentType}) {
  const definitionType = isQuery ? 'QueryDefinition' : 'MutationDefinition';
  return `  ${name}: ${definitionType}<${argumentType}, BaseQueryFn, string, ${responseType}>;`;
}

function declareHooks({name, isQuery, responseType, argumentType}) {
  const baseName = name[0].toUpperCase() + name.slice(1);
  const typeArguments = `<${responseType}, ${argumentType}, BaseQueryFn>`;
  return isQuery
    ? [
        `export declare const use${baseName}Query: TypedUseQuery${typeArguments};`,
        `export declare const useLazy${baseName}Query: TypedUseLazyQuery${typeArguments};`,
      ]
    : [`export declare const use${baseName}Mutation: TypedUseMutation${typeArguments};`];
}

function buildDeclarations(source) {
  const sourceFile = ts.createSourceFile('generatedApi.ts', source, ts.ScriptTarget.ESNext, true);
  const endpoints = findEndpoints(sourceFile);
  const sections = [
    [HEADER, "export declare const generatedApi: Api<BaseQueryFn, Endpoints, 'api', string>;"],
    ['type Endpoints = {', ...endpoints.map(declareEndpoint), '};'],
    endpoints.flatMap(declareHooks),
    sourceFile.statements.filter(ts.isTypeAliasDeclaration).map((statement) => statement.getText()),
  ];
  return sections.map((lines) => `${lines.join('\n')}\n`).join('\n');
}

module.exports = {buildDeclarations};
