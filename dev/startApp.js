import { AppRegistry } from 'react-native';
import App from '../src/App';
import { createPreviewPhone } from './createPreviewPhone';
import { loadFonts } from './loadFonts';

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
