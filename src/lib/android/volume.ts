import { getVolume, setVolume } from 'react-native-volume-manager';
import { z } from 'zod';

/** The native result has every stream, although the library's type lists only `volume`. */
const streamVolumesSchema = z.object({ music: z.number(), alarm: z.number() });

/** The siren plays on the media stream, and alarm notifications on the alarm stream. */
export async function setStreamVolumes(volume: number): Promise<void> {
  await Promise.all([setVolume(volume, { type: 'music' }), setVolume(volume, { type: 'alarm' })]);
}

export async function readLowestStreamVolume(): Promise<number> {
  const { music, alarm } = streamVolumesSchema.parse(await getVolume());
  return Math.min(music, alarm);
}
