import { useCallback } from 'react';

import { useDevice } from '../context/DeviceContext';
import { changeSettings, type Settings } from '../storage/settingsSlice';
import { useAppSelector } from './useAppSelector';

interface SettingsControl {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => void;
}

export function useSettings(): SettingsControl {
  const { store } = useDevice();
  return {
    settings: useAppSelector((state) => state.settings),
    updateSettings: useCallback((changes) => store.dispatch(changeSettings(changes)), [store]),
  };
}
