import type { ReadinessProblem } from '@core/readiness/checkProblems';
import { useServices } from '@state/servicesContext';
import type { NoticeProps } from '@ui/components/Notice';

/** The label and handler of the button that resolves `problem`, if it has one. */
export function useProblemAction(problem: ReadinessProblem | null): NoticeProps['action'] {
  const { readiness, settings } = useServices();
  if (!problem?.action) return undefined;
  const { label, target } = problem.action;

  function resolveProblem() {
    if (target === 'alertSettings') settings.update({ alertDrag: true, alertGps: true });
    else if (target === 'steadyGps') readiness.steadyGps.acceptOffer();
    else void readiness.resolveCheck(target);
  }

  return { label, onPress: resolveProblem };
}
