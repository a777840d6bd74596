import { runCommand, withTemporaryDirectory } from './subprocess.mjs';

export function runReactNative(command, options = {}) {
  const flags = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    command,
    ...flags,
  ]);
}

export async function readCliConfig() {
  return JSON.parse(await runReactNative('config'));
}

/** Rejects if a native module or component spec is invalid. */
export async function runCodegen(platform, projectDirectory = process.cwd()) {
  await withTemporaryDirectory(outputPath =>
    runReactNative('codegen', { platform, path: projectDirectory, outputPath }),
  );
}
