import { selectFiles } from './project-files.mjs';
import { findNodes, getChildText, parseSyntaxTree } from './syntax-tree.mjs';

/**
 * @typedef {object} NativeModule
 * @property {string} name Its key in `NativeModules`.
 * @property {string} path
 * @property {{name: string, argumentCount: number, selector?: string}[]} methods `argumentCount`
 *   excludes the promise parameters, which JavaScript does not pass.
 */

function listKotlinMethods(source) {
  return findNodes(parseSyntaxTree('kotlin', source), 'function_declaration')
    .filter(node => getChildText(node, 'modifiers').includes('@ReactMethod'))
    .map(node => ({
      name: getChildText(node, 'simple_identifier'),
      argumentCount: findNodes(node, 'parameter').filter(
        parameter => getChildText(parameter, 'user_type') !== 'Promise',
      ).length,
    }));
}

function listBridgeMethods(source) {
  // A declaration ends at the first ")" that is followed by a line break.
  const declarations = source.matchAll(/^RCT_EXTERN_METHOD\((.*?)\);?$/gms);
  return [...declarations].map(([, signature]) => ({
    name: signature.match(/\w+/)[0],
    argumentCount: [...signature.matchAll(/\((?!RCTPromise)/g)].length,
    // Removes each "(type)parameter" and all whitespace.
    selector: signature.replace(/\([^)]*\)\s*\w+|\s/g, ''),
  }));
}

/** @returns {NativeModule[]} */
export function listAndroidModules(files) {
  return selectFiles(files, /Module\.kt$/).map(({ path, source }) => ({
    name: source.match(/const val NAME = "(\w+)"/)?.[1],
    path,
    methods: listKotlinMethods(source),
  }));
}

/** @returns {NativeModule[]} */
export function listIosModules(files) {
  return selectFiles(files, /ModuleBridge\.m$/).map(({ path, source }) => ({
    name: source.match(/RCT_EXTERN_MODULE\((\w+)/)?.[1],
    path,
    methods: listBridgeMethods(source),
  }));
}
