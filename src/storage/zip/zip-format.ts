// Signatures, sizes and field offsets follow PKWARE's APPNOTE.TXT, section 4.3. Fields are little-endian.

export const LOCAL_HEADER = { signature: 0x04034b50, sizeBytes: 30 } as const;
export const DIRECTORY_HEADER = { signature: 0x02014b50, sizeBytes: 46 } as const;
export const END_RECORD = { signature: 0x06054b50, sizeBytes: 22 } as const;

export const METHOD_STORED = 0;
export const METHOD_DEFLATED = 8;

export interface ZipEntry {
  readonly path: string;
  readonly method: number;
  readonly crc32: number;
  readonly compressedBytes: number;
  readonly uncompressedBytes: number;
  readonly headerOffset: number;
}

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
