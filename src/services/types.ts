import type { CreateAxiosDefaults } from 'axios';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Clock {
  /** Milliseconds since the Unix epoch. The user can change it, so it measures no duration. */
  now: () => number;
  /** Returns the function that cancels the timer. */
  startTimer: (callback: () => void, delayMs: number) => () => void;
}

export interface SocketOptions {
  url: string;
  /** Sent as soon as the connection opens. */
  firstMessage: string;
  onMessage: (message: string) => void;
  /** Also called when the connection cannot be opened. */
  onClose: () => void;
}

export interface Network {
  apiUrl: string;
  httpAdapter: CreateAxiosDefaults['adapter'];
  /** Returns the function that closes the socket without calling `onClose`. */
  openSocket: (options: SocketOptions) => () => void;
  /** Returns the function that removes the listener. */
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => () => void;
}

export interface TokenStore {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Each key is a parameter name with its prefix, such as `$bazaarId`. */
export type SqlParameters = Record<string, string | number | null>;

export interface SqlDatabase {
  executeScript: (sql: string) => Promise<void>;
  runStatement: (sql: string, parameters?: SqlParameters) => Promise<void>;
  queryRows: <Row>(sql: string, parameters?: SqlParameters) => Promise<Row[]>;
}

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface ViewfinderProps {
  /** `code128` by default. */
  codeFormat?: 'code128' | 'qr';
  isTorchOn: boolean;
  /** Called repeatedly for as long as a code is visible. */
  onCodeScanned: (code: string) => void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface DateTimePickerProps {
  label: string;
  value: Date;
  /** An IANA time zone name. */
  timeZone: string;
  locale: string;
  colorScheme: 'light' | 'dark';
  onChange: (value: Date) => void;
  /** Called by a picker that is a dialog, after it closes. An inline picker never calls it. */
  onClose: () => void;
}

export interface DeviceFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface Printer {
  /** Also resolves when the user cancels the print dialog. */
  printPdf: (file: DeviceFile) => Promise<void>;
  /** Renders A4 pages. */
  renderPdf: (html: string, name: string) => Promise<DeviceFile>;
}

export interface Sharing {
  shareFile: (file: DeviceFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Can be called only once. */
  readBytes: () => Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves with `null` when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}

export interface Clipboard {
  writeText: (text: string) => Promise<void>;
}

export type ScanOutcome = 'accepted' | 'refused';

export interface ScanFeedback {
  playSound: (outcome: ScanOutcome) => Promise<void>;
  playVibration: (outcome: ScanOutcome) => Promise<void>;
}

export interface WakeLock {
  acquireLock: (tag: string) => Promise<void>;
  releaseLock: (tag: string) => Promise<void>;
}

export interface DeviceLocale {
  languageTag: string;
  currencyCode: string | null;
  timeZone: string;
}

export interface DeviceInfo {
  suggestedName: string;
  appVersion: string;
  getLocale: () => DeviceLocale;
}

export interface ErrorReporter {
  /** `source` names the failing part, such as `saleUpload`, and holds no personal data. */
  reportError: (error: unknown, source: string) => void;
  setUserId: (userId: string | null) => void;
}

/** Everything that the app needs from the device. The entry point passes the implementations. */
export interface DeviceServices {
  clock: Clock;
  network: Network;
  tokenStore: TokenStore;
  keyValueStorage: KeyValueStorage;
  openDatabase: () => Promise<SqlDatabase>;
  camera: Camera;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  printer: Printer;
  sharing: Sharing;
  filePicker: FilePicker;
  clipboard: Clipboard;
  scanFeedback: ScanFeedback;
  wakeLock: WakeLock;
  deviceInfo: DeviceInfo;
  openSystemSettings: () => Promise<void>;
  errorReporter: ErrorReporter;
}
