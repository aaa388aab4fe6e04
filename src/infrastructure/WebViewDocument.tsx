export function WebViewDocument(): null {
  return null;
}
