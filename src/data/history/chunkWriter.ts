import type { DocumentFormat } from '../documentFormat';
import type { WriteOptions } from '../documentStore';
import type { SessionIndex } from './sessionIndex';
import { getChunkKey } from './sessionKeys';

interface ChunkWriterOptions<Item> {
  index: SessionIndex;
  chunkPrefix: string;
  writerId: string;
  format: DocumentFormat<Item[]>;
  maxItemCount: number;
}

/** Appends items to a series of bounded documents. Only the newest one is ever rewritten. */
export class ChunkWriter<Item> {
  private items: Item[] = [];
  private openedAt = -Infinity;
  private hasUnsavedItems = false;

  constructor(private readonly options: ChunkWriterOptions<Item>) {}

  appendItem(item: Item, nowMs: number): void {
    // Two chunks opened in the same millisecond still need different keys.
    if (this.items.length === 0) this.openedAt = Math.max(nowMs, this.openedAt + 1);
    this.items.push(item);
    this.hasUnsavedItems = true;
    if (this.items.length === this.options.maxItemCount) this.closeChunk();
  }

  saveChunk(): void {
    if (this.hasUnsavedItems) this.writeChunk({ isRewrittenOften: true });
  }

  closeChunk(): void {
    if (this.items.length > 0) this.writeChunk({ isRewrittenOften: false });
    this.items = [];
  }

  private writeChunk(writeOptions: WriteOptions): void {
    const { index, chunkPrefix, writerId, format } = this.options;
    const key = getChunkKey(chunkPrefix, this.openedAt, writerId);
    void index.writeDocument({ key, ...format }, this.items, writeOptions);
    this.hasUnsavedItems = false;
  }
}
