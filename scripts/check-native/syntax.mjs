import * as plist from 'simple-plist';
import pbxproj from 'xcode/lib/parser/pbxproj.js';
import { validateXML } from 'xmllint-wasm';
import { selectFiles } from './project-files.mjs';
import { parseSyntaxTree } from './syntax-tree.mjs';

const STRINGS_LINE = /^("(\\.|[^"\\])+" = "(\\.|[^"\\])*";|\/\*.*\*\/|)$/;

/** The parser recovers from a missing token by inserting an empty leaf. */
function findInvalidNode(node) {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return node;
  }
  return node.children().map(findInvalidNode).find(Boolean);
}

function validateCode(language, source) {
  const node = findInvalidNode(parseSyntaxTree(language, source));
  if (node) {
    throw new Error(`syntax error on line ${node.range().start.line + 1}`);
  }
}

function validateStrings(source) {
  const index = source.split('\n').findIndex(line => !STRINGS_LINE.test(line));
  if (index !== -1) {
    throw new Error(`expected "key" = "value"; on line ${index + 1}`);
  }
}

async function validateXml(source) {
  const result = await validateXML({ xml: source, normalization: 'format' });
  // An undeclared namespace prefix appears in `rawOutput` but leaves `valid` true.
  if (!result.valid || result.rawOutput) {
    throw new Error(result.rawOutput);
  }
}

const VALIDATORS = [
  [/\.kt$/, source => validateCode('kotlin', source)],
  [/\.swift$/, source => validateCode('swift', source)],
  [/\.(entitlements|plist|xcprivacy|xcscheme|xml)$/, validateXml],
  [/\.(entitlements|plist|xcprivacy)$/, plist.parse],
  [/\.pbxproj$/, pbxproj.parse],
  [/\.strings$/, validateStrings],
  [/\.json$/, JSON.parse],
];

/** Resolves no names or types. Objective-C, Gradle and Ruby files are not parsed. */
export async function checkSyntax(files) {
  const errors = [];
  for (const [pathPattern, validateSource] of VALIDATORS) {
    for (const { path, source } of selectFiles(files, pathPattern)) {
      try {
        await validateSource(source);
      } catch (error) {
        errors.push(`${path}: ${error.message}`);
      }
    }
  }
  return errors;
}
