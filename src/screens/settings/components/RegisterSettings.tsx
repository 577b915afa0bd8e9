import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row, RowGroup, SectionHeader, SwitchRow } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useBazaarSelection } from '../../../hooks/useBazaarSelection';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useSettings } from '../../../hooks/useSettings';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { createStylesHook } from '../../../theme';
import { NameSheet } from './NameSheet';

export function RegisterSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { deviceInfo } = useServices();
  const { settings, updateSettings } = useSettings();
  const { selectedBazaar } = useBazaarSelection();
  const { isOpen, onOpen, onClose } = useDisclosure();
  const registerName = settings.registerName ?? deviceInfo.suggestedName;

  return (
    <>
      <SectionHeader title={t('sections.phone')} variant="overline" />
      <RowGroup>
        <Row
          icon={Smartphone}
          title={t('registerName.label')}
          caption={registerName}
          hasChevron
          onPress={onOpen}
        />
        <View style={styles.switchRow}>
          <SwitchRow
            icon={Volume2}
            label={t('scanSound.label')}
            description={t('scanSound.hint')}
            value={settings.isScanSoundEnabled}
            onChange={(isScanSoundEnabled) => {
              updateSettings({ isScanSoundEnabled });
            }}
          />
        </View>
        {selectedBazaar && <ResyncRow />}
      </RowGroup>
      <NameSheet
        isOpen={isOpen}
        onClose={onClose}
        label={t('registerName.label')}
        hint={t('registerName.hint')}
        initialName={registerName}
        onSave={(name) => {
          updateSettings({ registerName: name });
        }}
      />
    </>
  );
}

function ResyncRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { showToast, showError } = useToast();
  const { resyncBazaar } = useSyncStatus();
  const [isStarting, setIsStarting] = useState(false);

  async function startResync(): Promise<void> {
    setIsStarting(true);
    try {
      await resyncBazaar();
      showToast({ tone: 'success', message: t('resync.started') });
    } catch (error) {
      showError(error);
    }
    setIsStarting(false);
  }

  return (
    <Row
      icon={RefreshCw}
      title={t('resync.label')}
      caption={t('resync.hint')}
      isDisabled={isStarting}
      onPress={() => void startResync()}
    />
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  switchRow: { padding: spacing.md },
}));
