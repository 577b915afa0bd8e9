import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppButton, Banner } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useCameraPermission } from '../../../hooks/useCameraPermission';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { createStylesHook } from '../../../theme';
import { parseInvitationLink } from '../../../utils/invitationLink';

export function InvitationScanner({ onCode }: { onCode: (code: string) => void }): ReactElement {
  const { t } = useTranslation('bazaars');
  const styles = useStyles();
  const { camera, openSystemSettings } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const { isOpen, onOpen, onClose } = useDisclosure();

  function receiveText(text: string): void {
    // The camera also reports any price label in view.
    const code = parseInvitationLink(text);
    if (code !== null) {
      onClose();
      onCode(code);
    }
  }

  if (isOpen && permission === 'granted') {
    return (
      <>
        <camera.Viewfinder
          codeFormat="qr"
          isTorchOn={false}
          onCodeScanned={receiveText}
          style={styles.viewfinder}
        />
        <AppButton label={t('join.stopScanning')} variant="secondary" onPress={onClose} />
      </>
    );
  }
  if (isOpen && permission === 'denied') {
    return (
      <Banner
        tone="warning"
        title={t('join.cameraDenied.title')}
        message={t('join.cameraDenied.message')}
        actions={[
          { label: t('join.cameraDenied.action'), onPress: () => void openSystemSettings() },
        ]}
      />
    );
  }
  return (
    <AppButton
      label={t('join.scan')}
      icon={ScanQrCode}
      variant="tinted"
      onPress={() => {
        Keyboard.dismiss();
        void requestPermission().then(onOpen);
      }}
    />
  );
}

const useStyles = createStylesHook(({ radii }) => ({
  viewfinder: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.card, overflow: 'hidden' },
}));
