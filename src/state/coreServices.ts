import { createStore } from 'zustand/vanilla';

import { Throttle } from '@core/runtime/throttle';
import { DocumentStore, type StorageHealth } from '@data/documentStore';
import type { Ports } from '@ports/ports';

import { OutputService } from './alarms/outputService';
import { DeviceInputs } from './device/deviceInputs';
import { PositionService } from './device/positionService';
import { SettingsService } from './settings/settingsService';
import { WatchService } from './watch/watchService';

const WRITE_RETRY_INTERVAL_MS = 10_000;

/** The services that the alarm needs. Every other service is built on them. */
export function createCoreServices(ports: Ports) {
  const storageHealth = createStore<StorageHealth>(() => ({
    hasFailedWrites: false,
    unreadableKeys: [],
  }));
  const createUuid = () => ports.device.createUuid();
  const documents = new DocumentStore(ports.storage, createUuid, storageHealth.setState);
  const settings = new SettingsService(ports, documents);
  const inputs = new DeviceInputs(ports);
  const outputs = new OutputService(ports, settings, inputs);
  const position = new PositionService(ports, settings, inputs);
  const watch = new WatchService({ ports, documents, settings, inputs, outputs, position });

  const writeRetry = new Throttle(WRITE_RETRY_INTERVAL_MS);
  inputs.subscribe(() => {
    void settings.load();
    if (writeRetry.tryAcquire(ports.clock.read().monotonicMs)) void documents.retryWrites();
  });

  return { ports, documents, storageHealth, settings, inputs, outputs, position, watch };
}

export type CoreServices = ReturnType<typeof createCoreServices>;
