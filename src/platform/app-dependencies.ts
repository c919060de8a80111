import type { BarcodeFormat } from '@foyer/core';
import type { ComponentType } from 'react';
import type { ResidentApi } from '../services/api/resident-api';

/** Synchronous: a write is durable when `set` returns. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  getAllKeys(): string[];
  set(key: string, value: string): void;
  remove(key: string): void;
  /** Also erases the bytes of values that were removed earlier. */
  clearAll(): void;
}

export interface BarcodeScannerProps {
  formats: BarcodeFormat[];
  isActive: boolean;
  isTorchOn: boolean;
  /** Receives the decoded text of every barcode in one frame. */
  onDecode(rawValues: string[]): void;
  /** Called each time the camera starts. */
  onStart(capabilities: { hasTorch: boolean }): void;
  onError(): void;
}

export type CameraPermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface CameraPermission {
  getStatus(): CameraPermissionStatus;
  request(): Promise<CameraPermissionStatus>;
  openSettings(): Promise<void>;
}

export interface SignInBrowserProps {
  url: string;
  /** Returns false to cancel the load. May be called twice for one `url`. */
  onNavigate(url: string): boolean;
  onLoadEnd(): void;
  onError(): void;
}

export interface RemoteImageProps {
  url: string;
  accessToken: string;
  contentFit: 'cover' | 'contain';
  onError(): void;
}

export interface Connectivity {
  /** Reports the current state and each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export type HapticEffect = 'decode' | 'success' | 'warning';

export interface BackgroundScheduler {
  /** Runs `task` periodically while the app is in the background. */
  scheduleTask(task: () => Promise<void>): Promise<void>;
}

export interface Cryptography {
  createUuid(): string;
  /** Returns the SHA-256 digest of `text` in padded base64. */
  digestSha256(text: string): Promise<string>;
}

export type ColorScheme = 'light' | 'dark';

export interface Display {
  hideSplashScreen(): void;
  /** Keeps screen contents out of the app-switcher snapshot. */
  enableScreenPrivacy(): Promise<void>;
  setKeepAwake(isEnabled: boolean): void;
  /** Sets the scheme of the keyboard and native views; null follows the system. */
  overrideColorScheme(colorScheme: ColorScheme | null): void;
  /** Sets Android's navigation buttons to contrast with a `colorScheme` background. */
  setNavigationBarScheme(colorScheme: ColorScheme): void;
}

export interface DeviceLocale {
  languageTag: string;
  uses24HourClock: boolean;
}

/** Everything the app needs from the device and the network. The views fill their parent. */
export interface AppDependencies {
  appVersion: string;
  residentApi: ResidentApi;
  /** Rejects while the keychain is unavailable; the caller retries. */
  openStorage(): Promise<KeyValueStorage>;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  cameraPermission: CameraPermission;
  SignInBrowser: ComponentType<SignInBrowserProps>;
  RemoteImage: ComponentType<RemoteImageProps>;
  clearImageCache(): Promise<void>;
  connectivity: Connectivity;
  playHaptic(effect: HapticEffect): void;
  /** Has VoiceOver or TalkBack speak `message`. */
  announceMessage(message: string): void;
  backgroundScheduler: BackgroundScheduler;
  cryptography: Cryptography;
  display: Display;
  locale: DeviceLocale;
}
