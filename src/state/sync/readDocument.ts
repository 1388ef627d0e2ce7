import type { DocumentDefinition } from '@data/documentStore';

import type { CoreServices } from '../coreServices';

function waitForInput({ inputs }: CoreServices): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = inputs.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Repeats a read that the store rejects, so that a failure is not taken for an absent document. */
export async function readDocument<Value>(
  core: CoreServices,
  definition: DocumentDefinition<Value>,
): Promise<Value | null> {
  for (;;) {
    const value = await core.documents.read(definition);
    if (value || !core.documents.hasReadFailed(definition.key)) return value;
    await waitForInput(core);
  }
}
