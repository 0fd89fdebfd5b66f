// Builds the JavaScript of both release apps, checks that it holds no development code, and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { runnerImport } from 'vite';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');
const HERMESC_BINARIES = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
const HERMESC = path.join(APP_DIRECTORY, 'node_modules/hermes-compiler/hermesc', HERMESC_BINARIES[process.platform]);
const DEVELOPMENT_MODULE = /^(dev|test|benchmarks)[\\/]|^src[\\/].*\.test\.js$/;

const runCommand = (command, args) => execFileSync(command, args, { cwd: APP_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] });

const buildBundle = (platform) => {
  const outputDirectory = path.join(APP_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const outputOptions = ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`, '--assets-dest', outputDirectory];
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });
  // Gradle and Xcode do not minify for Hermes either.
  runCommand('react-native', ['bundle', '--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false', ...outputOptions]);
  return bundlePath;
};

const findDevelopmentContent = (bundlePath, testLogins) => {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map((source) => path.relative(APP_DIRECTORY, source));
  const code = fs.readFileSync(bundlePath, 'utf8');
  return [...modulePaths.filter((modulePath) => DEVELOPMENT_MODULE.test(modulePath)), ...testLogins.filter((email) => code.includes(email))];
};

const compileBundle = (bundlePath) => {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMESC, ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath]);
  return bytecodePath;
};

const { module: testData } = await runnerImport(path.join(APP_DIRECTORY, 'dev/panel/testData.js'));

for (const platform of ['android', 'ios']) {
  const bundlePath = buildBundle(platform);
  const developmentContent = findDevelopmentContent(bundlePath, testData.TEST_LOGINS);
  if (developmentContent.length > 0) {
    console.error(`The ${platform} release bundle contains development modules or test logins: ${developmentContent.join(', ')}`);
    process.exit(1);
  }
  const bytecodePath = compileBundle(bundlePath);
  console.log(`${path.relative(APP_DIRECTORY, bytecodePath)}: ${(fs.statSync(bytecodePath).size / 2 ** 20).toFixed(1)} MiB`);
}
