// Checks what can be checked of both phone builds without a platform SDK.
import { fileURLToPath } from 'node:url';
import { checkAndroidResources } from './check-native/android-resources.mjs';
import { checkAutolinking } from './check-native/autolinking.mjs';
import { buildBundle, checkBundle } from './check-native/bundle.mjs';
import { checkModuleCalls } from './check-native/module-calls.mjs';
import { checkModuleRegistration } from './check-native/module-registration.mjs';
import { readProjectFiles } from './check-native/project-files.mjs';
import { readCliConfig, runCodegen } from './check-native/react-native-cli.mjs';
import { checkSyntax } from './check-native/syntax.mjs';
import { checkXcodeProject } from './check-native/xcode-project.mjs';

/** `check` fails by returning error messages or by throwing. */
async function runCheck(title, check) {
  let errors;
  try {
    errors = (await check()) ?? [];
  } catch (error) {
    errors = [error.message];
  }
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${title}`);
  for (const message of errors) {
    console.log(`     ${message}`);
    process.exitCode = 1;
  }
}

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
const files = readProjectFiles();

await runCheck('syntax', () => checkSyntax(files));
await runCheck('Android resources', () => checkAndroidResources(files));
await runCheck('Xcode project', () => checkXcodeProject(files));
await runCheck('module registration', () => checkModuleRegistration(files));
await runCheck('module calls', () => checkModuleCalls(files));
await runCheck('autolinking', () => readCliConfig().then(checkAutolinking));

for (const platform of ['android', 'ios']) {
  await runCheck(`${platform} codegen`, () => runCodegen(platform));
  await runCheck(`${platform} release bundle`, async () => {
    const bundle = await buildBundle(platform);
    console.log(
      `INFO ${platform} bytecode: ${bundle.bytecodeMb.toFixed(2)} MB`,
    );
    return checkBundle(bundle);
  });
}
