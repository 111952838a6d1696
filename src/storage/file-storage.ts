export interface FileEntry {
  readonly name: string;
  readonly isDirectory: boolean;
  /** 0 for a directory. */
  readonly sizeBytes: number;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface FileReader {
  readonly sizeBytes: number;
  /** Resolves with fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

/**
 * Files below one root directory. A `path` is relative to that root and uses "/" as separator.
 * Methods that create a file also create its parent directories and replace an existing file.
 */
export interface FileStorage {
  getUri(path: string): string;
  /** Resolves with `null` if no file exists at `path`. */
  getSize(path: string): Promise<number | null>;
  /** Resolves with an empty array if the directory does not exist. `""` is the root. */
  listDirectory(path: string): Promise<FileEntry[]>;
  /** Copies the file at the absolute `sourceUri` to `path`. */
  copyFrom(sourceUri: string, path: string): Promise<void>;
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  removeFile(path: string): Promise<void>;
  /** Removes the directory with its content. Does nothing if it does not exist. */
  removeDirectory(path: string): Promise<void>;
  openWriter(path: string): Promise<FileWriter>;
  openReader(path: string): Promise<FileReader>;
}
