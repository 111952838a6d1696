import type { ComponentType } from "react";

import type { FileReader, FileStorage } from "@/storage/file-storage";
import type { KeyValueStorage } from "@/storage/key-value-storage";

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getNowMs(): number;
}

export interface Crypto {
  createId(): string;
  /** Resolves with the lowercase hexadecimal digest. */
  hashSha256(text: string): Promise<string>;
}

export type PhotoSource = "camera" | "library";

export type PhotoPickResult =
  /** Each URI is a temporary JPEG whose longer edge is at most 1,600 px. */
  | { readonly status: "picked"; readonly uris: readonly string[] }
  | { readonly status: "cancelled" | "denied" | "unavailable" };

export interface PhotoPicker {
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
  /** Resolves with the photos of a pick during which Android ended the app's process. */
  getPendingPhotos(): Promise<readonly string[]>;
  /** Removes the temporary files of picked photos. A file that is left expires at a later start. */
  discardPhotos(uris: readonly string[]): Promise<void>;
}

export interface PickedFile {
  readonly name: string;
  openReader(): Promise<FileReader>;
}

export interface FileExchange {
  /** Resolves when the share sheet closes, whether or not the user sent the file. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Resolves with `null` if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface Printer {
  /** Renders `html` on A4 pages to a PDF file at `cachePath` in `Services.cacheFiles`. */
  printToPdf(html: string, cachePath: string): Promise<void>;
}

export type HapticKind = "tap" | "success" | "warning" | "error";

export interface Device {
  readonly appVersion: string;
  /** ISO 639-1 code of the preferred system language. */
  getLanguageCode(): string;
  playHaptic(kind: HapticKind): void;
  setKeepAwake(enabled: boolean): void;
  /** Applies to the app's native views, such as pickers and the keyboard. */
  setColorScheme(scheme: "system" | "light" | "dark"): void;
  openSystemSettings(): void;
}

/** The picker is open while it is mounted. It calls exactly one of the two callbacks. */
export interface DateTimePickerProps {
  readonly mode: "date" | "time";
  readonly title: string;
  readonly value: Date;
  readonly minimumDate?: Date;
  readonly maximumDate?: Date;
  readonly onConfirm: (value: Date) => void;
  readonly onCancel: () => void;
}

/** The viewer is open while it is mounted. */
export interface PhotoViewerProps {
  readonly uris: readonly string[];
  readonly initialIndex: number;
  readonly onClose: () => void;
}

export interface Services {
  readonly openStorage: (databaseName: string) => KeyValueStorage;
  readonly documentFiles: FileStorage;
  readonly cacheFiles: FileStorage;
  readonly clock: Clock;
  readonly crypto: Crypto;
  readonly photoPicker: PhotoPicker;
  readonly fileExchange: FileExchange;
  readonly printer: Printer;
  readonly device: Device;
  readonly DateTimePicker: ComponentType<DateTimePickerProps>;
  readonly PhotoViewer: ComponentType<PhotoViewerProps>;
}
