import { createAudioSiren } from '@lib/audio/audioSiren';
import type { Siren } from '@ports/alarmOutput';

import type { FakePhone } from './fakePhone';

/** The real siren, mirrored into `phone.outputs`. A page cannot set the system volume. */
export function createBrowserSiren(phone: FakePhone): Siren {
  const siren = createAudioSiren({ setSystemVolume: async () => {} });
  return {
    prepare: siren.prepare,
    play(options) {
      phone.outputs.setState({ siren: options });
      return siren.play(options);
    },
    stop() {
      phone.outputs.setState({ siren: null });
      return siren.stop();
    },
  };
}
