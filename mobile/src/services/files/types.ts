export interface OutgoingFile {
  /** Without its extension. */
  name: string;
  format: 'csv' | 'json' | 'pdf';
  /** For a PDF, the HTML of its pages. */
  text: string;
}

export const MEDIA_TYPES = { csv: 'text/csv', json: 'application/json', pdf: 'application/pdf' } as const;

/**
 * Opens the share sheet, mail app, download or print dialog. It rejects if that cannot open. It never says
 * whether anything was sent, and on iOS it may never settle, so nothing may wait on it.
 */
export type DeliverFiles = () => Promise<void>;

export interface FileService {
  /** A phone has a share sheet; a browser downloads and prints. */
  hasShareSheet: boolean;
  canEmail(): Promise<boolean>;
  prepareShare(file: OutgoingFile): Promise<DeliverFiles>;
  prepareEmail(subject: string, attachments: OutgoingFile[]): Promise<DeliverFiles>;
  erase(): Promise<void>;
}
