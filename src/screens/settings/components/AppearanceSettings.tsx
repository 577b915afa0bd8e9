import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader, SegmentedChoice } from '../../../components';
import { useSettings } from '../../../hooks/useSettings';

export function AppearanceSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const { settings, updateSettings } = useSettings();

  return (
    <>
      <SectionHeader title={t('theme.label')} variant="overline" />
      <SegmentedChoice
        label={t('theme.label')}
        options={[
          { value: 'system', label: t('system'), icon: SunMoon },
          { value: 'light', label: t('theme.light'), icon: Sun },
          { value: 'dark', label: t('theme.dark'), icon: Moon },
        ]}
        value={settings.theme}
        onChange={(theme) => {
          updateSettings({ theme });
        }}
      />
      <SectionHeader title={t('language')} variant="overline" />
      {/* Each language is named in itself, so that its readers find it in any other. */}
      <SegmentedChoice
        label={t('language')}
        options={[
          { value: 'system', label: t('system') },
          { value: 'en', label: 'English' },
          { value: 'de', label: 'Deutsch' },
        ]}
        value={settings.language}
        onChange={(language) => {
          updateSettings({ language });
        }}
      />
    </>
  );
}
