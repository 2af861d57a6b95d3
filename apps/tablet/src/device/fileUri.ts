const SCHEME = 'file://';

export function toFileUri(path: string): string {
  return SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Libraries answer with a file URI or a plain path, and some with one on each platform. */
export function toPath(location: string): string {
  return location.startsWith(SCHEME) ? decodeURIComponent(location.slice(SCHEME.length)) : location;
}
