import { AppRegistry } from 'react-native';
import App from '../src/App';
import { createPreviewPhone } from './createPreviewPhone';

/** A phone has its fonts before the first layout. */
function loadFonts() {
  return Promise.all([...document.fonts].map(font => font.load()));
}

export async function startApp(params) {
  const [phone] = await Promise.all([createPreviewPhone(params), loadFonts()]);

  AppRegistry.registerComponent('Papertell', () => App);
  AppRegistry.runApplication('Papertell', {
    rootTag: document.getElementById('root'),
    initialProps: { adapters: phone.adapters },
  });

  window.phone = phone;
  window.frameElement?.dispatchEvent(
    new CustomEvent('phoneready', { detail: phone }),
  );
}
