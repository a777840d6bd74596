import { writeFileSync } from 'node:fs';
import { runCodegen } from '../../scripts/check-native/react-native-cli.mjs';
import { withTemporaryDirectory } from '../../scripts/check-native/subprocess.mjs';

const PACKAGE_JSON = {
  name: 'invalid-spec',
  codegenConfig: { name: 'InvalidSpec', type: 'modules', jsSrcsDir: '.' },
};

const INVALID_SPEC = `
  export interface Spec extends TurboModule { getValue(): UndefinedType; }
  export default TurboModuleRegistry.get<Spec>('Invalid');
`;

test('rejects a spec that names an undefined type', async () => {
  const codegenResult = withTemporaryDirectory(directory => {
    writeFileSync(`${directory}/package.json`, JSON.stringify(PACKAGE_JSON));
    writeFileSync(`${directory}/NativeInvalid.js`, INVALID_SPEC);
    return runCodegen('android', directory);
  });

  await expect(codegenResult).rejects.toThrow('UndefinedType');
});
