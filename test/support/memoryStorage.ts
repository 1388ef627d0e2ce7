/** An in-memory KeyValueStore whose reads and writes can be made to fail. */
export class MemoryStorage {
  items = new Map<string, string>();
  failsReads = false;
  failsWrites = false;

  async getItem(key: string) {
    if (this.failsReads) throw new Error(`getItem(${key}) failed`);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.failsWrites) throw new Error('database or disk is full');
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }

  async getAllKeys() {
    if (this.failsReads) throw new Error('getAllKeys failed');
    return [...this.items.keys()];
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) this.items.delete(key);
  }
}
