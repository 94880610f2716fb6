// Interfaces of the operating system's services. src/platform implements them for the phone.
import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to `true` if the user chose `confirmLabel`. */
  askConfirmation(options: ConfirmationOptions): Promise<boolean>;
  showMessage(options: { title: string; message: string }): Promise<void>;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface Sharing {
  shareUrl(url: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
}

export interface PickedFile {
  fileName: string;
  byteCount: number;
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Resolves to `null` if the user cancelled. */
  pickFile(): Promise<PickedFile | null>;
}

export interface Printer {
  /** Opens the system print sheet. Dismissing the sheet is not an error. */
  printHtml(html: string): Promise<void>;
}

export interface SystemLinks {
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Hands `url` to another app. Rejects if no app handles it. */
  openExternalUrl(url: string): Promise<void>;
}

export interface ScreenWakeLock {
  setKeepAwake(shouldKeepAwake: boolean): void;
}

export type FeedbackSignal = 'posted' | 'duplicate' | 'failed';

export interface FeedbackPlayer {
  playSound(signal: FeedbackSignal): void;
  playVibration(signal: FeedbackSignal): void;
}

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  executeQuery(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
