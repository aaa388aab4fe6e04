export function IframeDocument(): null {
  return null;
}
