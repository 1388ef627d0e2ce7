import { persistStore } from '../persistStore';
import type { Simulator } from '../simulation/simulator';
import { SettableBilling } from './settableBilling';

/** The settable plan of one simulated phone. It spans a reload of the page. */
export function createDevBilling({ phone, clock }: Simulator, phoneId: string): SettableBilling {
  const billing = new SettableBilling(phone, clock);
  persistStore(`phone-${phoneId}/billing`, billing.state);
  return billing;
}
