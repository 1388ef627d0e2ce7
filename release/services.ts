import { createHttpBackend } from '@data/backend/httpBackend';
import { ServerPushGateway } from '@data/push/serverPushGateway';
import { createStoreBilling } from '@lib/billing/storeBilling';
import { createMapboxBaseMap } from '@lib/map/mapboxBaseMap';
import { readMapboxOptions } from '@lib/map/mapboxOptions';
import { createPhonePorts } from '@lib/phonePorts';
import { startServices } from '@state/services';

// Without an address every request fails as unreachable, and the local watch is unaffected.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const backend = createHttpBackend(apiUrl);
const mapboxOptions = readMapboxOptions();

export const services = startServices({
  ...createPhonePorts(),
  backend,
  pushGateway: new ServerPushGateway(apiUrl, backend),
  billing: createStoreBilling(),
  baseMap: mapboxOptions && createMapboxBaseMap(mapboxOptions),
});
