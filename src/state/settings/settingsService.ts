import { createStore, type StoreApi } from 'zustand/vanilla';

import { applySettingsPatch } from '@core/settings/applySettingsPatch';
import { createDefaultSettings, type Settings } from '@core/settings/settings';
import type { DocumentStore } from '@data/documentStore';
import { settingsDocument } from '@data/settingsDocument';
import type { Ports } from '@ports/ports';

export class SettingsService {
  readonly store: StoreApi<Settings>;

  constructor(
    ports: Ports,
    private readonly documents: DocumentStore,
  ) {
    this.store = createStore(() => createDefaultSettings(ports.device.localeUnits));
  }

  async load(): Promise<void> {
    const storedSettings = await this.documents.read(settingsDocument);
    if (storedSettings) this.store.setState(storedSettings);
  }

  update(patch: Partial<Settings>): void {
    const settings = applySettingsPatch(this.store.getState(), patch);
    this.store.setState(settings);
    void this.documents.write(settingsDocument, settings);
  }
}
