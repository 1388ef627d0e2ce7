import type { SecretStore } from '@ports/storage';

/** One token, held in memory and mirrored in the keychain. */
export class StoredToken {
  /** Undefined until the keychain has been read or a value has been set. */
  private value: string | null | undefined;
  private isSaved = true;
  private isWriting = false;

  constructor(
    private readonly secrets: SecretStore,
    private readonly key: string,
  ) {}

  getValue(): string | null | undefined {
    return this.value;
  }

  setValue(value: string | null): void {
    this.value = value;
    this.isSaved = false;
  }

  needsSynchronization(): boolean {
    return this.value === undefined || (!this.isSaved && !this.isWriting);
  }

  /** Performs the outstanding keychain read or write. After a rejection it is still outstanding. */
  async synchronize(): Promise<void> {
    if (this.value === undefined) return this.readValue();
    this.isWriting = true;
    try {
      while (!this.isSaved) await this.writeValue();
    } finally {
      this.isWriting = false;
    }
  }

  private async readValue(): Promise<void> {
    const storedValue = await this.secrets.getItem(this.key);
    if (this.value === undefined) this.value = storedValue;
  }

  private async writeValue(): Promise<void> {
    const { secrets, key, value } = this;
    await (value ? secrets.setItem(key, value) : secrets.removeItem(key));
    this.isSaved = value === this.value;
  }
}
