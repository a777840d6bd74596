import { screen } from '@testing-library/react-native';

export function getTextContent(node) {
  return typeof node === 'string'
    ? node
    : node.children.map(getTextContent).join('');
}

/** The outermost `Text` of each mounted passage. On a phone, only it has a font and a layout. */
export function listPassageElements() {
  return screen
    .getByTestId('reading-list')
    .findAll(node => node.type === 'Text' && node.props.onTextLayout);
}

export function getPassageElement(text) {
  return listPassageElements().find(
    element => getTextContent(element) === text,
  );
}
