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

export interface PickedFile {
  name: string;
  /** Absent for a file over the limit, which is not read. */
  bytes?: Uint8Array;
}

export interface FileService {
  /** A phone has a share sheet; a browser downloads and prints. */
  hasShareSheet: boolean;
  canEmail(): Promise<boolean>;
  prepareShare(file: OutgoingFile): Promise<DeliverFiles>;
  prepareEmail(subject: string, attachments: OutgoingFile[]): Promise<DeliverFiles>;
  /**
   * Undefined if the user cancels. Every type is offered, because systems disagree on that of a CSV, and the readers go
   * by content. An older browser never reports a cancel, so nothing may wait on this.
   */
  pick(mostBytes: number): Promise<PickedFile | undefined>;
  erase(): Promise<void>;
}
