export interface DocumentRequest {
  readonly mimeTypes: readonly string[];
  /** A larger file is reported as `tooLarge` without being read. */
  readonly maxByteCount: number;
}

export type DocumentPickResult =
  | { readonly status: 'picked'; readonly name: string; readonly bytes: Uint8Array<ArrayBuffer> }
  | { readonly status: 'tooLarge' }
  | { readonly status: 'cancelled' };

/**
 * Opens the system file picker and reads the chosen file into memory, leaving no copy on disk.
 * Rejects when the file cannot be read.
 */
export type PickDocument = (request: DocumentRequest) => Promise<DocumentPickResult>;
