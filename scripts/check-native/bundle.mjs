import { readFile, stat } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { runReactNative } from './react-native-cli.mjs';
import { runCommand, withTemporaryDirectory } from './subprocess.mjs';

const MAX_BYTECODE_MB = 5;

const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

/**
 * Builds the release bundle with Metro and compiles it with hermesc.
 *
 * @returns {Promise<{bytecodeMb: number, sourcePaths: string[]}>}
 */
export function buildBundle(platform) {
  return withTemporaryDirectory(async outputDirectory => {
    const bundlePath = join(outputDirectory, 'index.js');
    const sourceMapPath = join(outputDirectory, 'index.js.map');
    const bytecodePath = join(outputDirectory, 'index.hbc');

    await runReactNative('bundle', {
      platform,
      dev: false,
      // Gradle and Xcode also leave minification to hermesc.
      minify: false,
      'entry-file': 'index.js',
      'bundle-output': bundlePath,
      'sourcemap-output': sourceMapPath,
    });
    await runCommand(HERMESC_PATH, [
      '-O',
      '-w',
      '-emit-binary',
      // As in both release builds, this moves debug information out of the bytecode.
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ]);

    const { size } = await stat(bytecodePath);
    const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
    return {
      bytecodeMb: size / 1e6,
      sourcePaths: sources.map(path => relative(process.cwd(), path)),
    };
  });
}

export function checkBundle({ bytecodeMb, sourcePaths }) {
  const errors = sourcePaths
    .filter(path => /^(dev|test)\//.test(path))
    .map(path => `${path}: must not be in a release bundle`);
  if (bytecodeMb > MAX_BYTECODE_MB) {
    errors.push(
      `bytecode is ${bytecodeMb} MB; the limit is ${MAX_BYTECODE_MB} MB`,
    );
  }
  return errors;
}
