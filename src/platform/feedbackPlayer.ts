import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import duplicateSound from '../../assets/sounds/duplicate.wav';
import failedSound from '../../assets/sounds/failed.wav';
import postedSound from '../../assets/sounds/posted.wav';
import type { FeedbackPlayer, FeedbackSignal } from '../core/common/systemServices';

// One, two and three pulses. The system's Success pattern has two and feels like Warning.
const VIBRATIONS: Record<FeedbackSignal, () => Promise<void>> = {
  posted: () => impactAsync(ImpactFeedbackStyle.Heavy),
  duplicate: () => notificationAsync(NotificationFeedbackType.Warning),
  failed: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Loads the sounds at once, so that the first scan does not wait for them. */
export function createFeedbackPlayer(): FeedbackPlayer {
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(logError);
  // By default iOS deactivates the audio session after each sound, which interrupts page media
  // and delays the next sound.
  const playerOptions = { keepAudioSessionActive: true };
  const players: Record<FeedbackSignal, AudioPlayer> = {
    posted: createAudioPlayer(postedSound, playerOptions),
    duplicate: createAudioPlayer(duplicateSound, playerOptions),
    failed: createAudioPlayer(failedSound, playerOptions),
  };

  return {
    playSound: (signal) => void restartPlayer(players[signal]).catch(logError),
    playVibration: (signal) => void VIBRATIONS[signal]().catch(logError),
  };
}

/** A finished player stays at its end. On iOS `play` throws if a call holds the audio session. */
async function restartPlayer(player: AudioPlayer): Promise<void> {
  // The tolerances are unlimited on iOS unless they are given.
  await player.seekTo(0, 0, 0);
  player.play();
}

/** The notice on screen still reports the scan, so a missing sound or vibration is not fatal. */
function logError(error: unknown): void {
  console.warn('Scan feedback playback failed', error);
}
