import { rawTimeZones } from '@vvo/tzdb';
import { data as currencies } from 'currency-codes';
import { getCalendars, getLocales } from 'expo-localization';
import type { StudioDetails } from '../../../domain/schemas/studio';

// The lists are bundled because Hermes has no Intl.supportedValuesOf or Intl.DisplayNames.

export const CURRENCY_OPTIONS = currencies.map(({ code, currency }) => ({
  value: code,
  label: `${code} · ${currency}`,
}));

export function formatTimeZone(name: string): string {
  return name.replace(/_/g, ' ');
}

export const TIME_ZONE_OPTIONS = [
  ...rawTimeZones.map(({ name, countryName, mainCities }) => ({
    value: name,
    label: formatTimeZone(name),
    detail: [countryName, ...mainCities].join(', '),
  })),
  { value: 'UTC', label: 'UTC' },
];

export function getDeviceDefaults(): StudioDetails {
  const deviceZone = getCalendars()[0].timeZone ?? '';
  // Devices also report aliases, such as Asia/Calcutta for Asia/Kolkata.
  const zone =
    rawTimeZones.find(({ name }) => name === deviceZone) ??
    rawTimeZones.find(({ group }) => group.includes(deviceZone));
  return {
    name: '',
    currency: getLocales()[0].currencyCode ?? 'GBP',
    timeZone: zone?.name ?? 'UTC',
  };
}
