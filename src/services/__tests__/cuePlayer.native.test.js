import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, notificationAsync } from 'expo-haptics';

import { createCuePlayer } from '../cuePlayer.js';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

// The preset maps every asset to the same value.
jest.mock('../../../assets/sounds/tick.wav', () => 'tick.wav');
jest.mock('../../../assets/sounds/pour.wav', () => 'pour.wav');
jest.mock('../../../assets/sounds/stop.wav', () => 'stop.wav');
jest.mock('../../../assets/sounds/step.wav', () => 'step.wav');
jest.mock('../../../assets/sounds/done.wav', () => 'done.wav');

const CUES = ['tick', 'pour', 'stop', 'step', 'done'];

async function createLoadedCuePlayer() {
  const cuePlayer = createCuePlayer();
  await cuePlayer.loadSounds();
  return cuePlayer;
}

function getAudioPlayer(fileName) {
  const { calls, results } = createAudioPlayer.mock;
  return results[calls.findIndex(([source]) => source === fileName)].value;
}

test('sets an audio mode that mixes with music and plays in silent mode', async () => {
  await createLoadedCuePlayer();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('creates one native player per cue for concurrent loads', async () => {
  const cuePlayer = createCuePlayer();

  await Promise.all([cuePlayer.loadSounds(), cuePlayer.loadSounds()]);

  expect(createAudioPlayer).toHaveBeenCalledTimes(CUES.length);
});

test.each(CUES)('rewinds and then plays the sound of the %s cue', async (cue) => {
  const cuePlayer = await createLoadedCuePlayer();
  const audioPlayer = getAudioPlayer(`${cue}.wav`);

  const playback = cuePlayer.playSound(cue);
  expect(audioPlayer.seekTo).toHaveBeenCalledWith(0);
  expect(audioPlayer.play).not.toHaveBeenCalled();
  await playback;

  expect(audioPlayer.play).toHaveBeenCalledTimes(1);
});

test('stays silent if the audio mode cannot be set', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('Audio session unavailable.'));
  const cuePlayer = createCuePlayer();
  await expect(cuePlayer.loadSounds()).rejects.toThrow('Audio session unavailable.');

  await cuePlayer.playSound('pour');

  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test.each([
  ['tick', 'light', impactAsync],
  ['step', 'medium', impactAsync],
  ['pour', 'heavy', impactAsync],
  ['stop', 'warning', notificationAsync],
  ['done', 'success', notificationAsync],
])('plays the %s cue as the %s haptic', async (cue, expectedStyle, triggerHaptic) => {
  await createCuePlayer().playHaptic(cue);

  expect(triggerHaptic.mock.calls).toEqual([[expectedStyle]]);
});
