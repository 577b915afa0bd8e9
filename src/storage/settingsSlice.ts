import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Settings {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | 'en' | 'de';
  isScanSoundEnabled: boolean;
  /** `null` until the user chooses a name; the device's suggested name applies meanwhile. */
  registerName: string | null;
  labelPreferences: {
    layoutId: string | null;
    offsetXMm: number;
    offsetYMm: number;
    hasCutLines: boolean;
  };
}

const initialState: Settings = {
  theme: 'system',
  language: 'system',
  isScanSoundEnabled: true,
  registerName: null,
  labelPreferences: { layoutId: null, offsetXMm: 0, offsetYMm: 0, hasCutLines: false },
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    changeSettings: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { changeSettings } = settingsSlice.actions;
