// Runs the release checks that need neither the Android SDK nor Xcode.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.dirname(__dirname);
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', 'bundles');
const REACT_NATIVE_DIRECTORY = path.dirname(require.resolve('react-native/package.json'));
const HERMESC_PATHS = {darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe'};
const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|e2e)\/|^js\/(.*\/)?__tests__\//;

const formatMegabytes = (byteCount) => `${(byteCount / 1_000_000).toFixed(2)} MB`;

function runCommand(file, commandArguments) {
  return execFileSync(file, commandArguments, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    env: {API_URL: 'https://api.example.com', ...process.env},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function runReactNativeScript(script, scriptArguments) {
  return runCommand(process.execPath, [path.join(REACT_NATIVE_DIRECTORY, script), ...scriptArguments]);
}

function checkAutolinking() {
  const {project, dependencies} = JSON.parse(runReactNativeScript('cli.js', ['config']));
  for (const platform of PLATFORMS) {
    if (!project[platform]) {
      throw new Error(`react-native config found no ${platform} project`);
    }
    const unlinkedNames = Object.keys(dependencies).filter((name) => !dependencies[name].platforms[platform]);
    if (unlinkedNames.length > 0) {
      throw new Error(`Native modules that do not link on ${platform}: ${unlinkedNames.join(', ')}`);
    }
  }
  console.log(`autolinking: ${Object.keys(dependencies).length} native modules on both platforms`);
}

function checkCodegen() {
  const outputPath = path.join(OUTPUT_DIRECTORY, 'codegen');
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${ROOT_DIRECTORY}`,
    '--targetPlatform=all',
    `--outputPath=${outputPath}`,
  ]);
  console.log('codegen: passed');
}

/** Uses the options of the Gradle and Xcode release builds, which leave minification to hermesc. */
function createBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);
  return bundlePath;
}

function checkSources(platform, bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = sources
    .map((source) => path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'))
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${developmentSources.join(', ')}`);
  }
}

function checkBytecode(platform, bundlePath) {
  const compilerDirectory = path.dirname(
    require.resolve('hermes-compiler/package.json', {paths: [REACT_NATIVE_DIRECTORY]}),
  );
  const hermescPath = path.join(compilerDirectory, 'hermesc', HERMESC_PATHS[process.platform]);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runCommand(hermescPath, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath]);

  const {size} = fs.statSync(bytecodePath);
  const summary = `${platform}: ${formatMegabytes(size)} of bytecode, limit ${formatMegabytes(MAX_BYTECODE_BYTES)}`;
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(summary);
  }
  console.log(summary);
}

try {
  fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  checkAutolinking();
  checkCodegen();
  for (const platform of PLATFORMS) {
    const bundlePath = createBundle(platform);
    checkSources(platform, bundlePath);
    checkBytecode(platform, bundlePath);
  }
} catch (error) {
  console.error(error.stdout ?? '', error.message);
  process.exitCode = 1;
}
