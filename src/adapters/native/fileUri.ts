const SCHEME = 'file://';

export function uriOfPath(path: string): string {
  return SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs drops the scheme itself, but leaves the escapes in. */
export function pathOfUri(uri: string): string {
  return uri.startsWith(SCHEME)
    ? decodeURIComponent(uri.slice(SCHEME.length))
    : uri;
}
