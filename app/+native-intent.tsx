/** No screen is a link target. The iOS share extension's link opens Home too. */
export function redirectSystemPath(): string {
  return '/';
}
