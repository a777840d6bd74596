import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import App from './src/App';
import { createNativeAdapters } from './src/native/createNativeAdapters';

const adapters = createNativeAdapters();

const PhoneApp = () => <App adapters={adapters} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
