import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Vibration } from 'react-native';

import acceptedSound from '../../../assets/sounds/accepted.wav';
import refusedSound from '../../../assets/sounds/refused.wav';
import type { ScanFeedback } from '../types';

const REFUSAL_VIBRATION_MS = 400;

/** The players are created at once, so that the first scan does not wait for a sound to load. */
export function createScanFeedback(): ScanFeedback {
  const audioModeSetup = setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
  const players = {
    accepted: createAudioPlayer(acceptedSound, { keepAudioSessionActive: true }),
    refused: createAudioPlayer(refusedSound, { keepAudioSessionActive: true }),
  };

  return {
    playSound: async (outcome): Promise<void> => {
      await audioModeSetup;
      // A player stays at the end of its sound.
      await players[outcome].seekTo(0);
      players[outcome].play();
    },
    playVibration: async (outcome): Promise<void> => {
      if (outcome === 'accepted') {
        await impactAsync(ImpactFeedbackStyle.Medium);
      } else {
        Vibration.vibrate(REFUSAL_VIBRATION_MS);
      }
    },
  };
}
