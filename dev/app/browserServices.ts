import { getDocumentAsync } from 'expo-document-picker';
import * as indexedDb from 'idb-keyval';
import { enableScreens } from 'react-native-screens';
import type { FileSharing, Services } from '../../src/device/services';
import type { KeyValueStore, TokenStore } from '../../src/device/storage';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserReminders } from './browserReminders';

const CREDENTIALS_KEY = 'credentials';

// Phones detach an inactive tab by default. In a browser its controls would stay focusable.
enableScreens();

// AsyncStorage uses localStorage in a browser, whose 5 MB do not hold a large studio.
const keyValueStore: KeyValueStore = {
  getItem: async (key) => (await indexedDb.get<string>(key)) ?? null,
  getAllKeys: () => indexedDb.keys<string>(),
  async multiGet(keys) {
    const values = await indexedDb.getMany<string>([...keys]);
    return keys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => indexedDb.setMany(entries),
  multiRemove: (keys) => indexedDb.delMany([...keys]),
};

const tokenStore: TokenStore = {
  read: async () => localStorage.getItem(CREDENTIALS_KEY),
  write: async (value) => localStorage.setItem(CREDENTIALS_KEY, value),
  clear: async () => localStorage.removeItem(CREDENTIALS_KEY),
};

function downloadBlob(name: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

const files: FileSharing = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
  shareFile: async ({ name, mimeType, bytes }) =>
    downloadBlob(name, new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType })),
  shareText: async (text) => downloadBlob('message.txt', new Blob([text], { type: 'text/plain' })),
};

/** Stand-ins for the services that only a phone has. */
export const browserServices: Omit<Services, 'api'> = {
  keyValueStore,
  tokenStore,
  files,
  reminders: browserReminders,
  DateTimePicker: BrowserDateTimePicker,
};
