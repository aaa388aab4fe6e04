import type { IsoDate } from '../domain/periods';

/** The picker is visible while it is mounted. */
export interface DatePickerProps {
  title: string;
  value: IsoDate;
  maximumDate?: IsoDate;
  onSelect: (date: IsoDate) => void;
  onDismiss: () => void;
}

/** The view fills its parent. It runs no script and loads nothing remote. */
export interface HtmlDocumentViewProps {
  title: string;
  html: string;
}

/** The view fills its parent and requests the camera permission when it mounts. */
export interface BarcodeScannerProps {
  isTorchOn: boolean;
  /** Called for every camera frame in which a barcode is decoded. */
  onScan: (barcode: string) => void;
  onPermissionDenied: () => void;
}
