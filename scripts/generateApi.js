// Writes server/openapi.yaml from Django, then the app's endpoints and types from it.
// With --check, writes nothing and fails if a committed file differs.
const {execFile} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {parseArgs, promisify} = require('node:util');
const {buildEnvironment} = require('../dev/runner/environment');
const {PROJECT_ROOT, SERVER_DIRECTORY, getServerExecutable} = require('../dev/runner/paths');
const {runScript} = require('../dev/runner/processes');

const BUILD_DIRECTORY = path.join(PROJECT_ROOT, 'build/api');
const SCHEMA_PATH = path.join(BUILD_DIRECTORY, 'openapi.yaml');
const SOURCE_PATH = path.join(PROJECT_ROOT, 'js/api/generatedApi.ts');

async function generateSchema() {
  fs.mkdirSync(BUILD_DIRECTORY, {recursive: true});
  await promisify(execFile)(
    getServerExecutable('python'),
    ['manage.py', 'spectacular', '--fail-on-warn', '--file', SCHEMA_PATH],
    {cwd: SERVER_DIRECTORY, env: buildEnvironment(process.env)},
  );
  return fs.readFileSync(SCHEMA_PATH, 'utf8');
}

// The generator emits TypeScript only, so the compiler converts it to JavaScript and declarations, unchecked.
function emitClient(ts, source) {
  const options = {
    allowJs: true,
    declaration: true,
    noCheck: true,
    strict: true,
    types: [],
    lib: ['lib.es2022.d.ts'],
    outDir: BUILD_DIRECTORY,
    target: ts.ScriptTarget.ESNext,
    module: ts.ModuleKind.ESNext,
    moduleResolution: ts.ModuleResolutionKind.Bundler,
    preserveSymlinks: true,
  };
  const host = ts.createCompilerHost(options);
  host.readFile = (fileName) => (path.resolve(fileName) === SOURCE_PATH ? source : ts.sys.readFile(fileName));
  const program = ts.createProgram([SOURCE_PATH], options, host);
  const files = {};
  const {emitSkipped, diagnostics} = program.emit(program.getSourceFile(SOURCE_PATH), (fileName, text) => {
    files[`js/api/${path.basename(fileName)}`] = text;
  });
  if (emitSkipped) {
    throw new Error(`TypeScript skipped the emit: ${ts.formatDiagnostics(diagnostics, host)}`);
  }
  return files;
}

async function generateFiles() {
  const schemaPromise = generateSchema();
  // These take about as long to load as Django takes to write the schema, so they load while it runs.
  const {generateEndpoints} = require('@rtk-query/codegen-openapi');
  const ts = require('typescript');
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
  return {'server/openapi.yaml': schema, ...emitClient(ts, source)};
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
