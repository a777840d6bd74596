import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

/** @param {'kotlin' | 'swift'} language */
export function parseSyntaxTree(language, source) {
  return parse(language, source).root();
}

export function findNodes(node, kind) {
  return node.findAll({ rule: { kind } });
}

export function getChildText(node, kind) {
  const match = node.children().find(child => child.kind() === kind);
  return match?.text() ?? '';
}
