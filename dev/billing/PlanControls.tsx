import { useStore } from 'zustand';

import { ControlGroup, Options, Toggle } from '../panel/controls';
import type { PaymentOutcome, SettableBilling } from './settableBilling';

const OUTCOMES: Record<string, PaymentOutcome> = {
  Succeeds: 'purchased',
  'Is cancelled': 'cancelled',
  'Stays pending': 'pending',
  Fails: 'failed',
};

export function PlanControls({ billing }: { billing: SettableBilling }) {
  const { nextOutcome, isReachable, pendingAccountId } = useStore(billing.state);
  const { active } = billing.readPlan();
  return (
    <>
      <ControlGroup title="Store plan">
        <Toggle
          label={pendingAccountId ? 'Approve payment' : 'Active'}
          isOn={active}
          onChange={() => billing.activatePlan()}
        />
        <button disabled={!active} onClick={() => billing.lapsePlan()}>
          Lapse now
        </button>
        <Toggle
          label="Store unreachable"
          isOn={!isReachable}
          onChange={() => billing.state.setState({ isReachable: !isReachable })}
        />
      </ControlGroup>
      <ControlGroup title="Next purchase">
        <Options
          options={OUTCOMES}
          value={nextOutcome}
          onChange={(outcome) => billing.state.setState({ nextOutcome: outcome })}
        />
      </ControlGroup>
    </>
  );
}
