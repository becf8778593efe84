import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { REMINDER_LEAD_MINUTES } from '../../domain/reminders';
import { parseStoredJson } from '../device/storage';
import { ACCENT_NAMES } from '../theme/colors';
import type { AppThunk } from './types';

const STORAGE_KEY = 'preferences';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCES).catch('system'),
  accent: z.enum(ACCENT_NAMES).catch('indigo'),
  remindersEnabled: z.boolean().catch(false),
  reminderLeadMinutes: z.literal(REMINDER_LEAD_MINUTES).catch(30),
  /** The studio whose first-run checklist was completed or dismissed. */
  hiddenChecklistStudioId: z.string().nullable().catch(null),
});

/** Settings of this phone, independent of the account. */
export type Preferences = z.output<typeof preferencesSchema>;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: preferencesSchema.parse({}),
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

const { preferencesChanged } = preferencesSlice.actions;

export function restorePreferences(): AppThunk {
  return async (dispatch, _getState, { keyValueStore }) => {
    const stored = parseStoredJson(preferencesSchema, await keyValueStore.getItem(STORAGE_KEY));
    if (stored) dispatch(preferencesChanged(stored));
  };
}

export function updatePreferences(changes: Partial<Preferences>): AppThunk {
  return async (dispatch, getState, { keyValueStore }) => {
    dispatch(preferencesChanged(changes));
    await keyValueStore.multiSet([[STORAGE_KEY, JSON.stringify(getState().preferences)]]);
  };
}
