import type { Sharing } from '@ports/sharing';

import type { FakePhone } from './fakePhone';

/** Shows shared text in the dev panel and downloads shared files. */
export function createBrowserSharing(phone: FakePhone): Sharing {
  return {
    shareText: async (sharedText) => phone.outputs.setState({ sharedText }),
    shareFile: async ({ name, mimeType, content }) => {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
