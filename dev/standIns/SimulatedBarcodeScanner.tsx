export function SimulatedBarcodeScanner(): null {
  return null;
}
