import type { KeyValueStore } from '@ports/storage';

import { parseDocument, serializeDocument, type DocumentFormat } from './documentFormat';

export const QUARANTINE_KEY_PREFIX = 'quarantine/';

/**
 * On iOS, AsyncStorage keeps values up to this length in one file that it rewrites whole on each
 * change. A longer value gets a file of its own.
 */
const MAX_INLINE_VALUE_LENGTH = 1024;

export interface DocumentDefinition<Value> extends DocumentFormat<Value> {
  key: string;
}

export interface WriteOptions {
  /** Pads the text so that the cost of rewriting it does not grow with the rest of the store. */
  isRewrittenOften?: boolean;
}

export interface StorageHealth {
  hasFailedWrites: boolean;
  /** Keys whose content was corrupt or could not be read since the app started. */
  unreadableKeys: string[];
}

function deleteMatchingKeys(
  collections: (Set<string> | Map<string, unknown>)[],
  isMatch: (key: string) => boolean,
): void {
  for (const collection of collections) {
    for (const key of [...collection.keys()].filter(isMatch)) collection.delete(key);
  }
}

/** Versioned documents in a key-value store. No method rejects; failures go to `onHealthChange`. */
export class DocumentStore {
  /** The newest unsaved text of each key. Null is a pending removal. */
  private readonly pendingWrites = new Map<string, string | null>();
  private readonly activeFlushes = new Map<string, Promise<void>>();
  private readonly failedWriteKeys = new Set<string>();
  private readonly failedReadKeys = new Set<string>();
  private readonly corruptKeys = new Set<string>();
  /** Keys whose stored text must be copied to quarantine before it is overwritten. */
  private readonly protectedKeys = new Set<string>();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly createUuid: () => string,
    private readonly onHealthChange: (health: StorageHealth) => void,
  ) {}

  /** Resolves to null when the document is absent or unreadable. Sees writes that are pending. */
  async read<Value>(definition: DocumentDefinition<Value>): Promise<Value | null> {
    const text = await this.readText(definition.key);
    if (text === null) return null;
    try {
      return parseDocument(definition, text);
    } catch {
      this.corruptKeys.add(definition.key);
      this.protectedKeys.add(definition.key);
      await this.remove(definition.key);
      return null;
    }
  }

  /** Whether the last read of `key` was rejected by the store, so that a retry can succeed. */
  hasReadFailed(key: string): boolean {
    return this.failedReadKeys.has(key);
  }

  /** Whether `key` is among `StorageHealth.unreadableKeys`. */
  isUnreadable(key: string): boolean {
    return this.corruptKeys.has(key) || this.failedReadKeys.has(key);
  }

  /** Resolves to whether the value was stored. A failed write stays pending for `retryWrites`. */
  write<Value>(
    definition: DocumentDefinition<Value>,
    value: Value,
    { isRewrittenOften = false }: WriteOptions = {},
  ): Promise<boolean> {
    const minLength = isRewrittenOften ? MAX_INLINE_VALUE_LENGTH + 1 : 0;
    const text = serializeDocument(definition, value).padEnd(minLength);
    return this.enqueueWrite(definition.key, text);
  }

  remove(key: string): Promise<boolean> {
    return this.enqueueWrite(key, null);
  }

  /** The stored keys, quarantined ones included. Resolves to null when the store rejects. */
  listKeys(): Promise<readonly string[] | null> {
    return this.storage.getAllKeys().catch(() => null);
  }

  /**
   * Removes the documents under `prefix` with their pending writes and quarantined copies. It
   * writes nothing, so it works on a full store. Resolves to whether it succeeded.
   */
  async removeByPrefix(prefix: string): Promise<boolean> {
    const isMatch = (key: string) =>
      key.startsWith(prefix) || key.startsWith(QUARANTINE_KEY_PREFIX + prefix);
    try {
      deleteMatchingKeys([this.pendingWrites], isMatch);
      await Promise.all(this.activeFlushes.values());
      deleteMatchingKeys([this.failedWriteKeys], isMatch);
      const storedKeys = (await this.storage.getAllKeys()).filter(isMatch);
      await this.storage.multiRemove(storedKeys);
      deleteMatchingKeys([this.failedReadKeys, this.corruptKeys, this.protectedKeys], isMatch);
      return true;
    } catch {
      return false;
    } finally {
      this.reportHealth();
    }
  }

  async retryWrites(): Promise<void> {
    for (const key of [...this.failedWriteKeys]) await this.scheduleFlush(key);
  }

  private async readText(key: string): Promise<string | null> {
    try {
      const storedText = await this.storage.getItem(key);
      if (this.pendingWrites.has(key)) return this.pendingWrites.get(key) ?? null;
      this.protectedKeys.delete(key);
      if (this.failedReadKeys.delete(key)) this.reportHealth();
      return storedText;
    } catch {
      this.failedReadKeys.add(key);
      this.protectedKeys.add(key);
      this.reportHealth();
      return this.pendingWrites.get(key) ?? null;
    }
  }

  private async enqueueWrite(key: string, text: string | null): Promise<boolean> {
    this.pendingWrites.set(key, text);
    await this.scheduleFlush(key);
    return !this.failedWriteKeys.has(key);
  }

  /** Chains flushes of one key, so an older value never lands after a newer one. */
  private async scheduleFlush(key: string): Promise<void> {
    const previousFlush = this.activeFlushes.get(key) ?? Promise.resolve();
    const flush = previousFlush.then(() => this.flushKey(key));
    this.activeFlushes.set(key, flush);
    await flush;
    if (this.activeFlushes.get(key) === flush) this.activeFlushes.delete(key);
  }

  private async flushKey(key: string): Promise<void> {
    const text = this.pendingWrites.get(key);
    if (text === undefined) return;
    try {
      if (this.protectedKeys.has(key)) await this.quarantineKey(key);
      await (text === null ? this.storage.removeItem(key) : this.storage.setItem(key, text));
      if (this.pendingWrites.get(key) === text) this.pendingWrites.delete(key);
      this.failedWriteKeys.delete(key);
    } catch {
      this.failedWriteKeys.add(key);
    }
    this.reportHealth();
  }

  private async quarantineKey(key: string): Promise<void> {
    const text = await this.storage.getItem(key);
    if (text !== null) {
      await this.storage.setItem(`${QUARANTINE_KEY_PREFIX}${key}/${this.createUuid()}`, text);
    }
    this.protectedKeys.delete(key);
  }

  private reportHealth(): void {
    this.onHealthChange({
      hasFailedWrites: this.failedWriteKeys.size > 0,
      unreadableKeys: [...this.corruptKeys, ...this.failedReadKeys],
    });
  }
}
