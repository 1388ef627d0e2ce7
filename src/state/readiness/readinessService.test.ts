import { REQUIRED_CHECKS } from '@core/readiness/deviceChecks';
import { isArmingBlocked } from '@core/readiness/readinessLines';

import { startTestApp } from '../../../test/support/testApp';

test('readLines reflects a permission that was revoked after the last poll', async () => {
  const { services, phone } = await startTestApp();

  phone.setChecks({ backgroundLocation: false });

  expect(isArmingBlocked(await services.readiness.readLines())).toBe(true);
});

test('resolveChecks makes no further request after a refusal', async () => {
  const { services, phone } = await startTestApp();
  const resolveCheck = jest.spyOn(services.ports.deviceChecks, 'resolveCheck');
  phone.conditions.setState({ deniesRequests: true });
  phone.setChecks({ location: false, backgroundLocation: false });
  await services.readiness.refreshResults();

  await services.readiness.resolveChecks(REQUIRED_CHECKS);

  expect(resolveCheck.mock.calls).toEqual([['location']]);
});
