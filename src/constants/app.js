import appJson from '../../app.json';
import packageJson from '../../package.json';

export const APP_NAME = appJson.displayName;
export const APP_VERSION = packageJson.version;
