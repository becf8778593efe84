import type { ComponentType } from 'react';
import type { ApiClient } from '../api/apiClient';
import { createRequiredContext } from '../hooks/createRequiredContext';
import type { Billing } from './billing';
import type { Reminders } from './reminders';
import type { KeyValueStore, TokenStore } from './storage';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** YYYY-MM-DD or HH:mm, depending on `mode`. */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileSharing {
  /** Resolves with null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** The platforms do not report whether the user completed the share. */
  shareFile(file: { name: string; mimeType: string; bytes: Uint8Array }): Promise<void>;
  shareText(text: string): Promise<void>;
}

/** Everything outside the app, handed in by the entry point. */
export interface Services {
  api: ApiClient;
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  files: FileSharing;
  reminders: Reminders;
  /** Without it, the app has no Plan screen. */
  billing?: Billing;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
