export function CameraBarcodeScanner(): null {
  return null;
}
