import { getVolume, setVolume } from 'react-native-volume-manager';
import { z } from 'zod';

import { VolumeStream } from '../audio/volumeStream';

/** Keeps a volume that was read as a 32-bit float from being rounded down to the step below. */
const ROUNDING_MARGIN = 0.001;

/** The native result has every stream, although the library's type lists only `volume`. */
const streamVolumesSchema = z.object({ music: z.number(), alarm: z.number() });

/** The siren plays on the media stream, and alarm notifications on the alarm stream. */
export async function setStreamVolumes(volume: number): Promise<void> {
  await Promise.all([setVolume(volume, { type: 'music' }), setVolume(volume, { type: 'alarm' })]);
}

export function createVolumeStreams(): VolumeStream[] {
  return streamVolumesSchema.keyof().options.map(
    (type) =>
      new VolumeStream({
        readVolume: async () => streamVolumesSchema.parse(await getVolume())[type],
        writeVolume: (volume) => setVolume(Math.min(1, volume + ROUNDING_MARGIN), { type }),
      }),
  );
}

export async function readLowestStreamVolume(): Promise<number> {
  const { music, alarm } = streamVolumesSchema.parse(await getVolume());
  return Math.min(music, alarm);
}
