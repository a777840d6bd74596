// Lets Node scripts import the app's modules, whose specifiers have no file extension.
import { register } from 'node:module';

register('./resolve-extensionless.mjs', import.meta.url);
