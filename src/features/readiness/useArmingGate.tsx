import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { getFailingLines, type ReadinessLine } from '@core/readiness/readinessLines';
import { useServices } from '@state/servicesContext';

import { ArmingGate } from './ArmingGate';

interface PendingRequest {
  arm: () => void;
  lines: ReadinessLine[];
}

interface ArmingGateControls {
  /** Calls `arm` if every readiness line passes, and otherwise opens `gate`. */
  requestArming: (arm: () => void) => void;
  /** Render this anywhere in the calling screen. */
  gate: ReactNode;
}

export function useArmingGate(): ArmingGateControls {
  const { readiness } = useServices();
  const [request, setRequest] = useState<PendingRequest | null>(null);

  async function armIfReady(arm: () => void): Promise<void> {
    Keyboard.dismiss();
    const lines = await readiness.readLines();
    if (getFailingLines(lines).length === 0) arm();
    else setRequest({ arm, lines });
  }

  function confirmRequest(): void {
    setRequest(null);
    request?.arm();
  }

  return {
    requestArming: (arm) => void armIfReady(arm),
    gate: request && (
      <ArmingGate
        initialLines={request.lines}
        onArm={confirmRequest}
        onCancel={() => setRequest(null)}
      />
    ),
  };
}
