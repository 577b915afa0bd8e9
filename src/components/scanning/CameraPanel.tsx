import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '..';
import { useServices } from '../../context/ServicesContext';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { createStylesHook } from '../../theme';
import { createCameraFilter } from './cameraFilter';

interface CameraPanelProps {
  onScan: (text: string) => void;
  onClose: () => void;
}

/** The viewfinder. It releases the camera while its screen is not focused. */
export function CameraPanel({ onScan, onClose }: CameraPanelProps): ReactElement {
  const { t } = useTranslation('register');
  const styles = useStyles();
  const { camera, clock } = useServices();
  const isFocused = useIsFocused();
  const isCompact = useIsCompactHeight();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [acceptRead] = useState(createCameraFilter);

  return (
    <View style={[styles.panel, isCompact && styles.compactPanel]}>
      {isFocused && (
        <camera.Viewfinder
          isTorchOn={isTorchOn}
          onCodeScanned={(text) => {
            if (acceptRead(text, clock.now())) {
              onScan(text);
            }
          }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <IconButton
        icon={isTorchOn ? FlashlightOff : Flashlight}
        label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
        color={isTorchOn ? 'accent' : 'text'}
        onPress={() => {
          setIsTorchOn(!isTorchOn);
        }}
      />
      <View style={styles.target} />
      <IconButton icon={X} label={t('camera.close')} onPress={onClose} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radii }) => ({
  panel: {
    flexDirection: 'row',
    gap: spacing.md,
    width: '100%',
    aspectRatio: 2,
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.ink,
  },
  compactPanel: { aspectRatio: 2.8 },
  target: {
    flex: 1,
    alignSelf: 'center',
    height: '75%',
    borderWidth: 2,
    borderColor: colors.paper,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
}));
