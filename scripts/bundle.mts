import {mkdir, readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {execa} from 'execa';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|e2e|server|test)\/|node_modules\/(react-native-web|react-dom)\//;
// Test logins are at example.com, as is the e-mail field's placeholder.
const TEST_LOGIN_PATTERN = /\b(?!you@)[\w-]+@example\.com/g;

const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
const runCommand = execa({preferLocal: true});

async function findDevelopmentCode(bundlePath: string): Promise<string[]> {
  const bundle = await readFile(bundlePath, 'utf8');
  const sourceMap = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')) as {
    sections: {map: {sources: string[]}}[];
  };

  const modulePaths = sourceMap.sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath));
  return [...modulePaths, ...(bundle.match(TEST_LOGIN_PATTERN) ?? [])];
}

await mkdir('build', {recursive: true});

for (const platform of ['ios', 'android']) {
  const bundlePath = `build/${platform}.jsbundle`;
  const bytecodePath = `build/${platform}.hbc`;

  // Both commands use the options of the Gradle and Xcode release builds.
  await runCommand`react-native bundle --platform ${platform} --entry-file index.js
    --dev false --minify false
    --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;

  const developmentCode = await findDevelopmentCode(bundlePath);
  if (developmentCode.length > 0) {
    console.error(
      `${bundlePath} contains development code:\n${developmentCode.join('\n')}`,
    );
    process.exit(1);
  }

  await runCommand`${hermescPath} -w -O -emit-binary -output-source-map -fstrip-function-names
    -out ${bytecodePath} ${bundlePath}`;

  const {size} = await stat(bytecodePath);
  console.log(
    `${bytecodePath}: ${(size / 1e6).toFixed(2)} MB, no development code`,
  );
}
