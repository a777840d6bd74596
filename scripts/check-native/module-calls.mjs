import { parseSync, traverse } from '@babel/core';
import { listAndroidModules, listIosModules } from './module-exports.mjs';
import { selectFiles } from './project-files.mjs';

/** Returns the key of the enclosing `Platform.select` branch, if there is one. */
function getPlatformBranch(nodePath) {
  const branch = nodePath.findParent(ancestor => {
    const call = ancestor.parentPath?.parentPath;
    return (
      ancestor.isObjectMember() &&
      call.isCallExpression() &&
      call.get('callee').matchesPattern('Platform.select')
    );
  });
  return branch?.node.key.name;
}

/** Lists each `Module.method`. `argumentCount` is null where the source does not show it. */
function listMethodCalls(binding) {
  return binding.referencePaths
    .map(reference => reference.parentPath)
    .filter(
      member =>
        member.isMemberExpression() || member.isOptionalMemberExpression(),
    )
    .map(member => {
      const args = member.key === 'callee' ? member.parent.arguments : null;
      const hasFixedArguments = args?.every(
        ({ type }) => type !== 'SpreadElement',
      );
      return {
        methodName: member.node.property.name,
        argumentCount: hasFixedArguments ? args.length : null,
        platform: getPlatformBranch(member),
      };
    });
}

/** Lists the modules that a file takes with `const { Name } = NativeModules`. */
function listModuleImports({ path, source }) {
  const moduleImports = [];
  const syntaxTree = parseSync(source, {
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
  });
  traverse(syntaxTree, {
    VariableDeclarator({ node, scope }) {
      if (node.init?.name !== 'NativeModules') {
        return;
      }
      for (const { key, value } of node.id.properties) {
        const calls = listMethodCalls(scope.getBinding(value.name));
        moduleImports.push({ path, name: key.name, calls });
      }
    },
  });
  return moduleImports;
}

function describeMismatch(call, nativeModule) {
  const method = nativeModule?.methods.find(
    ({ name }) => name === call.methodName,
  );
  if (!method) {
    return 'is not exported';
  }
  if (
    call.argumentCount !== null &&
    call.argumentCount !== method.argumentCount
  ) {
    return `is passed ${call.argumentCount} arguments but takes ${method.argumentCount}`;
  }
  return null;
}

function findInvalidCalls({ path, name, calls }, platform, nativeModules) {
  const nativeModule = nativeModules.find(candidate => candidate.name === name);
  return calls
    .filter(call => (call.platform ?? platform) === platform)
    .flatMap(call => {
      const mismatch = describeMismatch(call, nativeModule);
      return mismatch
        ? [`${path}: ${name}.${call.methodName} ${mismatch} on ${platform}`]
        : [];
    });
}

/** Compares the calls in src/native/ with what the app's own modules export on each platform. */
export function checkModuleCalls(files) {
  const androidModules = listAndroidModules(files);
  const iosModules = listIosModules(files);
  const ownModules = [...androidModules, ...iosModules];
  const ownImports = selectFiles(files, /^src\/native\/.*\.js$/)
    .flatMap(listModuleImports)
    .filter(moduleImport =>
      ownModules.some(({ name }) => name === moduleImport.name),
    );

  // A module that JavaScript reaches in another way, or under a misspelt name, would go unchecked.
  const importErrors = ownModules
    .filter(
      ownModule => !ownImports.some(({ name }) => name === ownModule.name),
    )
    .map(
      ({ path, name }) =>
        `${path}: src/native/ has no "const { ${name} } = NativeModules"`,
    );
  const callErrors = ownImports.flatMap(moduleImport => [
    ...findInvalidCalls(moduleImport, 'android', androidModules),
    ...findInvalidCalls(moduleImport, 'ios', iosModules),
  ]);
  return [...importErrors, ...callErrors];
}
