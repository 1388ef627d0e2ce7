import { createStore, type StoreApi } from 'zustand/vanilla';

import { applySettingsPatch } from '@core/settings/applySettingsPatch';
import { createDefaultSettings, type Settings } from '@core/settings/settings';
import type { DocumentStore } from '@data/documentStore';
import { settingsDocument } from '@data/settingsDocument';
import type { Ports } from '@ports/ports';

export class SettingsService {
  readonly store: StoreApi<Settings>;
  /** Changes to apply on top of the stored settings. Null once those have been read. */
  private pendingPatch: Partial<Settings> | null = {};

  constructor(
    ports: Ports,
    private readonly documents: DocumentStore,
  ) {
    this.store = createStore(() => createDefaultSettings(ports.device.localeUnits));
  }

  /** Reads the stored settings, unless an earlier call has succeeded. */
  async load(): Promise<void> {
    if (!this.pendingPatch) return;
    const storedSettings = await this.documents.read(settingsDocument);
    const patch = this.pendingPatch;
    if (!patch || this.documents.hasReadFailed(settingsDocument.key)) return;
    this.pendingPatch = null;
    if (storedSettings) this.store.setState(applySettingsPatch(storedSettings, patch));
    if (Object.keys(patch).length > 0) this.saveSettings();
  }

  update(patch: Partial<Settings>): void {
    this.store.setState(applySettingsPatch(this.store.getState(), patch));
    if (this.pendingPatch) this.pendingPatch = { ...this.pendingPatch, ...patch };
    else this.saveSettings();
  }

  private saveSettings(): void {
    void this.documents.write(settingsDocument, this.store.getState());
  }
}
