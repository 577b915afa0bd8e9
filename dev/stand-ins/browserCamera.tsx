import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import type { Camera, CameraPermission, ViewfinderProps } from '../../src/services/types';
import type { PreviewControls } from './previewControls';

/** A real camera reports a code in every frame that shows it. */
const FRAMES_PER_CODE = 5;

export function createBrowserCamera({ cameraDenied, cameraEvents }: PreviewControls): Camera {
  function getPermission(): Promise<CameraPermission> {
    return Promise.resolve(cameraDenied.isOn() ? 'denied' : 'granted');
  }

  function Viewfinder({ isTorchOn, onCodeScanned, style }: ViewfinderProps): ReactElement {
    const [text, setText] = useState('');
    const reportCode = useEffectEvent((code: string) => {
      setText(code);
      for (let frameIndex = 0; frameIndex < FRAMES_PER_CODE; frameIndex += 1) {
        onCodeScanned(code);
      }
    });

    useEffect(() => {
      const listener = (code: string): void => {
        reportCode(code);
      };
      cameraEvents.on('code', listener);
      return (): void => {
        cameraEvents.off('code', listener);
      };
    }, []);

    return (
      <View style={[styles.viewfinder, isTorchOn && styles.illuminated, style]}>
        <TextInput
          aria-label="Code in front of the camera"
          placeholder="Code, then Enter"
          placeholderTextColor="#57534e"
          style={styles.label}
          value={text}
          selectTextOnFocus
          onChangeText={setText}
          onSubmitEditing={() => {
            cameraEvents.emit('code', text);
          }}
        />
      </View>
    );
  }

  return { getPermission, requestPermission: getPermission, Viewfinder };
}

const styles = StyleSheet.create({
  viewfinder: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#292f3a' },
  illuminated: { backgroundColor: '#566070' },
  label: {
    width: 160,
    paddingVertical: 24,
    borderRadius: 6,
    backgroundColor: '#ffffff',
    color: '#000000',
    fontFamily: 'monospace',
    textAlign: 'center',
  },
});
