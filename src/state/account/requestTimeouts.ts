import { TransportError } from '@ports/backend';

import type { CoreServices } from '../coreServices';

interface PendingRequest {
  deadlineMs: number;
  abort(): void;
}

/** Aborts overdue requests from input events, because `fetch` has no timeout and timers can stop. */
export class RequestTimeouts {
  private readonly requests = new Set<PendingRequest>();

  constructor(private readonly core: CoreServices) {
    core.inputs.subscribe(() => {
      for (const request of this.requests) {
        if (core.ports.clock.read().monotonicMs >= request.deadlineMs) request.abort();
      }
    });
  }

  /** Rejects after `timeoutMs`, even if `send` ignores its signal. */
  runRequest<Result>(
    send: (signal: AbortSignal) => Promise<Result>,
    timeoutMs: number,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const controller = new AbortController();
      const request: PendingRequest = {
        deadlineMs: this.core.ports.clock.read().monotonicMs + timeoutMs,
        abort: () => {
          this.requests.delete(request);
          reject(new TransportError('aborted'));
          controller.abort();
        },
      };
      this.requests.add(request);
      void send(controller.signal)
        .then(resolve, reject)
        .finally(() => this.requests.delete(request));
    });
  }
}
