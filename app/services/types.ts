import type { ComponentType } from 'react';

/** A key-value store of strings. Every method rejects when the device operation fails. */
export interface StorageService {
  /** `true` if the next write to any key permanently removes a key whose read failed (iOS). */
  dropsUnreadableKeys: boolean;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Voice {
  id: string;
  name: string;
  /** BCP 47 tag, such as `en-US`. */
  language: string;
}

export interface UtteranceOptions {
  rate: number;
  /** `null` selects the engine's default voice. */
  voiceId: string | null;
  onStart: () => void;
  /** Called when the utterance completes or is stopped; engines do not distinguish reliably. */
  onEnd: () => void;
  onError: () => void;
}

export interface SpeechService {
  speak(text: string, options: UtteranceOptions): void;
  stop(): Promise<void>;
  /** Also initializes the engine. May never settle. */
  getVoices(): Promise<Voice[]>;
  /** Makes speech audible while the iOS silent switch is on. */
  configureAudioSession(): Promise<void>;
}

export type HapticPattern = 'tap' | 'limit' | 'breath';

export interface HapticsService {
  /** Never throws, including on a device without a vibration motor. */
  play(pattern: HapticPattern): void;
}

export type PhotoSource = 'camera' | 'library';
export type PhotoFormat = 'jpeg' | 'png';

export interface PickedPhoto {
  /** URI of a cache file. */
  uri: string;
  mimeType: string | null;
}

export type PhotoPickResult =
  | { status: 'picked'; photo: PickedPhoto }
  | { status: 'canceled' }
  | { status: 'denied' }
  /** The device has no camera, or the picker could not be opened. */
  | { status: 'unavailable' }
  /** The picker could not read the selected file. */
  | { status: 'unreadable' };

export interface PhotoEncodeOptions {
  /** Constrains one side and keeps the aspect ratio. `null` keeps the size. */
  resize: { width: number } | { height: number } | null;
  format: PhotoFormat;
  /** From 0 to 1. Ignored for PNG. */
  quality: number;
}

/** A decoded bitmap with its EXIF orientation applied. */
export interface DecodedPhoto {
  width: number;
  height: number;
  /** Writes a cache file without metadata and returns its URI. */
  encode(options: PhotoEncodeOptions): Promise<string>;
  release(): void;
}

export interface PhotoService {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** The photo from a picker that was open when Android killed the app, if any. */
  getPendingPhoto(): Promise<PickedPhoto | null>;
  /** Rejects if `uri` is not a readable image. */
  decodePhoto(uri: string): Promise<DecodedPhoto>;
  /** Copies the cache file at `cacheUri` into the document directory as `fileName`. */
  storePhoto(cacheUri: string, fileName: string): Promise<void>;
  /** Resolves if the file is already missing. */
  deletePhoto(fileName: string): Promise<void>;
  /** Resolves if the file is already missing. */
  deleteCacheFile(uri: string): Promise<void>;
  /** Resolves `fileName` against the current document directory. */
  getPhotoUri(fileName: string): string;
}

export interface SharingService {
  isAvailable(): Promise<boolean>;
  /** Writes `text` to a cache file and opens the share sheet. Also resolves on cancel. */
  shareTextFile(fileName: string, text: string): Promise<void>;
  /** Deletes every file that `shareTextFile` wrote. */
  deleteSharedFiles(): Promise<void>;
}

export interface RandomService {
  getBytes(byteCount: number): Uint8Array;
  createUuid(): string;
}

export interface SystemService {
  appVersion: string;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Never throws. */
  setKeepAwake(isEnabled: boolean): void;
  hideSplashScreen(): void;
}

export interface DatePickerProps {
  value: Date;
  onSelect: (date: Date) => void;
  onDismiss: () => void;
}

/** Everything the app needs from the device. Each entry point supplies an implementation. */
export interface Services {
  storage: StorageService;
  speech: SpeechService;
  haptics: HapticsService;
  photos: PhotoService;
  sharing: SharingService;
  random: RandomService;
  system: SystemService;
  /** Open while mounted: an inline calendar on iOS, the system dialog on Android. */
  DatePicker: ComponentType<DatePickerProps>;
}
