import { useState } from 'react';

import type { Session } from '@core/session/session';
import { useServices } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { Notice } from '@ui/components/Notice';

export function ExportGpxButton({ session }: { session: Session }) {
  const { history } = useServices();
  const [status, setStatus] = useState<'idle' | 'exporting' | 'failed'>('idle');

  async function exportGpx() {
    setStatus('exporting');
    setStatus((await history.exportGpx(session)) ? 'idle' : 'failed');
  }

  return (
    <>
      {status === 'failed' && (
        <Notice message="The track couldn’t be exported. Check that this phone has free space, then try again." />
      )}
      <ActionButton
        icon="export-variant"
        label="Export GPX"
        isBusy={status === 'exporting'}
        onPress={() => void exportGpx()}
      />
    </>
  );
}
