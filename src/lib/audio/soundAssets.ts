import type { SoundId } from '@core/alarms/sounds';

export const SOUND_ASSETS: Record<SoundId, number> = {
  siren: require('@assets/sounds/siren.wav'),
  klaxon: require('@assets/sounds/klaxon.wav'),
  bell: require('@assets/sounds/bell.wav'),
  beacon: require('@assets/sounds/beacon.wav'),
  chime: require('@assets/sounds/chime.wav'),
  sonar: require('@assets/sounds/sonar.wav'),
  warble: require('@assets/sounds/warble.wav'),
  descent: require('@assets/sounds/descent.wav'),
  triplet: require('@assets/sounds/triplet.wav'),
  knock: require('@assets/sounds/knock.wav'),
};
