import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeFileSharing } from './nativeFileSharing';
import { nativeReminders } from './nativeReminders';
import { secureTokenStore } from './secureTokenStore';
import type { Services } from './services';

export const nativeServices: Omit<Services, 'api'> = {
  keyValueStore: AsyncStorage,
  tokenStore: secureTokenStore,
  DateTimePicker: NativeDateTimePicker,
  files: nativeFileSharing,
  reminders: nativeReminders,
};
