import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

const SOUND_SOURCES = {
  tick: require('../../assets/sounds/tick.wav'),
  pour: require('../../assets/sounds/pour.wav'),
  stop: require('../../assets/sounds/stop.wav'),
  step: require('../../assets/sounds/step.wav'),
  done: require('../../assets/sounds/done.wav'),
};

const HAPTIC_TRIGGERS = {
  tick: () => impactAsync(ImpactFeedbackStyle.Light),
  pour: () => impactAsync(ImpactFeedbackStyle.Heavy),
  stop: () => notificationAsync(NotificationFeedbackType.Warning),
  step: () => impactAsync(ImpactFeedbackStyle.Medium),
  done: () => notificationAsync(NotificationFeedbackType.Success),
};

/** Plays Brew mode's cues. `playSound` is silent until `loadSounds` has resolved. */
export function createCuePlayer() {
  const playersByCue = new Map();

  return {
    async loadSounds() {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
      if (playersByCue.size > 0) return;
      for (const [cue, source] of Object.entries(SOUND_SOURCES)) {
        // Otherwise iOS deactivates the audio session after each cue, which delays the next one.
        playersByCue.set(cue, createAudioPlayer(source, { keepAudioSessionActive: true }));
      }
    },

    async playSound(cue) {
      const player = playersByCue.get(cue);
      if (!player) return;
      await player.seekTo(0);
      player.play();
    },

    playHaptic: (cue) => HAPTIC_TRIGGERS[cue](),
  };
}
