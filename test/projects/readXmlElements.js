import { readFileSync } from 'node:fs';
import { DOMParser } from '@xmldom/xmldom';

export function readXmlElements(path, tagName) {
  const root = new DOMParser().parseFromString(
    readFileSync(path, 'utf8'),
    'text/xml',
  );
  return Array.from(root.getElementsByTagName(tagName));
}
