import type { DocumentDefinition } from '@data/documentStore';
import type { Ports } from '@ports/ports';
import type { Unsubscribe } from '@ports/subscription';

import type { CoreServices } from './coreServices';

/** Listens to the ports, because `inputs` may be waiting for this document before it starts. */
async function waitForTickOrFix({ ticker, location }: Ports): Promise<void> {
  let subscriptions: Unsubscribe[] = [];
  await new Promise<void>((resolve) => {
    subscriptions = [ticker.subscribe(resolve), location.subscribe(() => resolve())];
  });
  for (const unsubscribe of subscriptions) unsubscribe();
}

/** Repeats a read that the store rejects, so that a failure is not taken for an absent document. */
export async function readDocumentWithRetry<Value>(
  core: CoreServices,
  definition: DocumentDefinition<Value>,
): Promise<Value | null> {
  for (;;) {
    const value = await core.documents.read(definition);
    if (value || !core.documents.hasReadFailed(definition.key)) return value;
    await waitForTickOrFix(core.ports);
  }
}
