import { setAudioModeAsync } from 'expo-audio';

/**
 * Every field is passed because an omitted one resets to its native default.
 * iOS lets a background app activate only an audio session that mixes with others.
 */
export function setBackgroundAudioMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
}
