const FILE_SCHEME = 'file://';

export function getFileUri(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function getFilePath(uri) {
  if (!uri.startsWith(FILE_SCHEME)) {
    throw new Error(`uri must start with ${FILE_SCHEME}, but is ${uri}`);
  }
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}
