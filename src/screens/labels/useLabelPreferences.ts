import { useSettings } from '../../hooks/useSettings';
import type { Settings } from '../../storage/settingsSlice';

type LabelPreferences = Settings['labelPreferences'];

interface LabelPreferencesControl extends LabelPreferences {
  updatePreferences: (changes: Partial<LabelPreferences>) => void;
}

/** The sheet and the offsets belong to a printer, so the device keeps them for all bazaars. */
export function useLabelPreferences(): LabelPreferencesControl {
  const { settings, updateSettings } = useSettings();

  function updatePreferences(changes: Partial<LabelPreferences>): void {
    updateSettings({ labelPreferences: { ...settings.labelPreferences, ...changes } });
  }

  return { ...settings.labelPreferences, updatePreferences };
}
