import {
  getFailingLines,
  isArmingBlocked,
  type ReadinessLine,
} from '@core/readiness/readinessLines';
import { ActionButton } from '@ui/components/ActionButton';
import { Dialog } from '@ui/components/Dialog';

import { ReadinessChecklist } from './ReadinessChecklist';
import { useReadinessLines } from './useReadinessLines';

interface ArmingGateProps {
  /** The lines when arming was requested. Those that failed stay listed once they pass. */
  initialLines: ReadinessLine[];
  onArm: () => void;
  onCancel: () => void;
}

export function ArmingGate({ initialLines, onArm, onCancel }: ArmingGateProps) {
  const lines = useReadinessLines() ?? initialLines;
  const listedIds = getFailingLines([...initialLines, ...lines]).map((line) => line.id);
  const listedLines = lines.filter((line) => listedIds.includes(line.id));
  const isBlocked = isArmingBlocked(lines);
  const armLabel = getFailingLines(lines).length > 0 ? 'Arm anyway' : 'Arm now';
  const actions = (
    <>
      {!isBlocked && <ActionButton variant="main" label={armLabel} onPress={onArm} />}
      <ActionButton variant="text" label="Not yet" onPress={onCancel} />
    </>
  );
  return (
    <Dialog title="Ready for the night?" actions={actions} onDismiss={onCancel}>
      <ReadinessChecklist lines={listedLines} />
    </Dialog>
  );
}
