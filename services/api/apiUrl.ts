/** Validates the release server's address. Only the dev entry point may use plain HTTP. */
export function parseApiUrl(value: string | undefined): string {
  if (!value?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received "${value}"`);
  }
  return value.replace(/\/+$/, '');
}
