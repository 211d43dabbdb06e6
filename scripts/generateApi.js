// Writes server/openapi.yaml from Django, then the app's endpoints and types from it.
// With --check, writes nothing and fails if a committed file differs.
const {execFile} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {parseArgs, promisify} = require('node:util');
const {buildEnvironment} = require('../dev/runner/environment');
const {PROJECT_ROOT, SERVER_DIRECTORY, getServerExecutable} = require('../dev/runner/paths');
const {runScript} = require('../dev/runner/processes');

const SCHEMA_PATH = path.join(PROJECT_ROOT, 'build/openapi.yaml');
const NOTICE = '// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.\n';

async function generateSchema() {
  fs.mkdirSync(path.dirname(SCHEMA_PATH), {recursive: true});
  await promisify(execFile)(
    getServerExecutable('python'),
    ['manage.py', 'spectacular', '--fail-on-warn', '--file', SCHEMA_PATH],
    {cwd: SERVER_DIRECTORY, env: buildEnvironment(process.env)},
  );
  return fs.readFileSync(SCHEMA_PATH, 'utf8');
}

async function generateFiles() {
  const schemaPromise = generateSchema();
  // These take about as long to load as Django takes to write the schema, so they load while it runs.
  const {generateEndpoints} = require('@rtk-query/codegen-openapi');
  const ts = require('typescript');
  const {buildDeclarations} = require('./apiDeclarations');
  const schema = await schemaPromise;
  const source = await generateEndpoints({
    schemaFile: SCHEMA_PATH,
    apiFile: './baseApi',
    apiImport: 'baseApi',
    exportName: 'generatedApi',
    hooks: {queries: true, lazyQueries: true, mutations: true},
    tag: true,
    encodePathParams: true,
  });
  // The generator emits TypeScript only.
  const compilerOptions = {target: ts.ScriptTarget.ESNext, module: ts.ModuleKind.ESNext};
  return {
    'server/openapi.yaml': schema,
    'js/api/generatedApi.js': NOTICE + ts.transpileModule(source, {compilerOptions}).outputText,
    'js/api/generatedApi.d.ts': NOTICE + buildDeclarations(source),
  };
}

function isCurrent(filePath, content) {
  return fs.existsSync(filePath) && fs.readFileSync(filePath, 'utf8') === content;
}

async function main() {
  const {check} = parseArgs({options: {check: {type: 'boolean'}}}).values;
  process.chdir(PROJECT_ROOT);
  const staleFiles = Object.entries(await generateFiles()).filter(
    ([filePath, content]) => !isCurrent(filePath, content),
  );
  if (check && staleFiles.length > 0) {
    throw new Error(
      `Out of date: ${staleFiles.map(([filePath]) => filePath).join(', ')}. Run \`npm run generate:api\`.`,
    );
  }
  for (const [filePath, content] of staleFiles) {
    fs.writeFileSync(filePath, content);
    console.log(`Wrote ${filePath}`);
  }
}

runScript(main);
