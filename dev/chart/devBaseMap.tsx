import type { BaseMap } from '@ports/baseMap';

import type { FakePhone } from '../phone/fakePhone';

export function createDevBaseMap(_phone: FakePhone): BaseMap | null {
  return null;
}
