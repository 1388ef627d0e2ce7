import { createHttpBackend } from '@data/backend/httpBackend';
import { ServerPushGateway } from '@data/push/serverPushGateway';
import { createStoreBilling } from '@lib/billing/storeBilling';
import { createMapboxBaseMap } from '@lib/map/mapboxBaseMap';
import { createPhonePorts } from '@lib/phonePorts';
import type { BaseMap } from '@ports/baseMap';
import { startServices } from '@state/services';

function createBaseMap(): BaseMap | null {
  const accessToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  if (!accessToken) return null;
  return createMapboxBaseMap({
    accessToken,
    standardStyleUrl: process.env.EXPO_PUBLIC_MAPBOX_STANDARD_STYLE_URL,
    satelliteStyleUrl: process.env.EXPO_PUBLIC_MAPBOX_SATELLITE_STYLE_URL,
  });
}

// Without an address every request fails as unreachable, and the local watch is unaffected.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const backend = createHttpBackend(apiUrl);

export const services = startServices({
  ...createPhonePorts(),
  backend,
  pushGateway: new ServerPushGateway(apiUrl, backend),
  billing: createStoreBilling(),
  baseMap: createBaseMap(),
});
