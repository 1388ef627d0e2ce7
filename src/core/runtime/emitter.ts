import { runGuarded } from './runGuarded';

/** A synchronous event source in which a failing listener does not affect the others. */
export class Emitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => unknown>();

  readonly subscribe = (listener: (event: Event) => unknown): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  emit(event: Event): void {
    for (const listener of this.listeners) void runGuarded('Event listener', () => listener(event));
  }
}
