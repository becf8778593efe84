import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../../App';
import { createHttpClient } from '../../src/api/httpClient';
import { nativeServices } from '../../src/device/nativeServices';
import { BaselineRoster } from './BaselineRoster';
import { browserServices } from './browserServices';
import { localBilling } from './localBilling';

declare global {
  /** Set by browser tests, which share one build and start their own servers. */
  var STAMPROLL_API_URL: string | undefined;
}

const api = createHttpClient(globalThis.STAMPROLL_API_URL ?? process.env.EXPO_PUBLIC_API_URL ?? '');
const deviceServices = Platform.OS === 'web' ? browserServices : nativeServices;
const isBaseline = Platform.OS === 'web' && location.search === '?baseline';

registerRootComponent(() =>
  isBaseline ? <BaselineRoster /> : <App api={api} billing={localBilling} {...deviceServices} />,
);
