import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createHttpClient } from './src/api/httpClient';
import { nativeServices } from './src/device/nativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');

const services = { ...nativeServices, api: createHttpClient(apiUrl) };

registerRootComponent(() => createElement(App, services));
