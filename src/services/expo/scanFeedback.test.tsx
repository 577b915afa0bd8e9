import { createAudioPlayer } from 'expo-audio';
import { impactAsync } from 'expo-haptics';
import { Vibration } from 'react-native';

import { createScanFeedback } from './scanFeedback';

jest.mock('expo-haptics');
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('../../../assets/sounds/accepted.wav', () => 'accepted.wav');
jest.mock('../../../assets/sounds/refused.wav', () => 'refused.wav');

it.each(['accepted', 'refused'])('plays the %s sound from its start', async (outcome) => {
  const actual = [];
  createAudioPlayer.mockImplementation((sound) => ({
    seekTo: (seconds) => actual.push(`seek ${sound} to ${seconds}`),
    play: () => actual.push(`play ${sound}`),
  }));

  await createScanFeedback().playSound(outcome);

  expect(actual).toEqual([`seek ${outcome}.wav to 0`, `play ${outcome}.wav`]);
});

it.each([
  ['accepted', 'impact'],
  ['refused', 'long vibration'],
])('answers a scan that is %s with one %s', async (outcome, expected) => {
  const actual = [];
  impactAsync.mockImplementation(() => actual.push('impact'));
  jest.spyOn(Vibration, 'vibrate').mockImplementation(() => actual.push('long vibration'));

  await createScanFeedback().playVibration(outcome);

  expect(actual).toEqual([expected]);
});
