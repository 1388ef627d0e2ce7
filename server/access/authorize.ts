import type { Request } from 'express';

import { findRoleRefusal, type BoatRole } from '@core/wire/access';
import { RefusalError } from '@core/wire/refusal';

import type { ServerContext } from '../context';
import { readIdParameter, readTokenHash } from '../http/request';
import { findDeviceAccess, type BoatAccess, type BoatCredentials } from './accessQueries';
import { requireRenewal } from './premium';

/** The plan that a route requires of the account, or of the boat's owner. */
type Plan = 'free' | 'premium';

export function readBoatCredentials(request: Request): BoatCredentials {
  return { tokenHash: readTokenHash(request), boatId: readIdParameter(request, 'boatId') };
}

/** Accepts any valid token, of an account or of crew. */
export async function authorizeDevice(context: ServerContext, request: Request) {
  const access = await findDeviceAccess(context.database, readTokenHash(request));
  if (!access) throw new RefusalError('unauthorized');
  return access;
}

export async function authorizeAccount(context: ServerContext, request: Request, plan: Plan) {
  const { userId, ...access } = await authorizeDevice(context, request);
  if (!userId) throw new RefusalError('forbidden');
  if (plan === 'premium' && !access.isPremium) await requireRenewal(context, userId);
  return { ...access, userId };
}

export function authorizeBoat(
  context: ServerContext,
  request: Request,
  role: BoatRole,
  plan: Plan,
) {
  const credentials = readBoatCredentials(request);
  return authorizeQuery(context, role, plan, () =>
    context.batchedQueries.findBoatAccess(credentials),
  );
}

/** Checks the access columns of the row that `runQuery` returns. A renewal reruns the query. */
export async function authorizeQuery<Row extends BoatAccess>(
  context: ServerContext,
  role: BoatRole,
  plan: Plan,
  runQuery: () => Promise<Row | undefined>,
): Promise<Row> {
  const row = requireRole(await runQuery(), role);
  if (plan === 'free' || row.isPremium) return row;
  await requireRenewal(context, row.ownerId);
  return requireRole(await runQuery(), role);
}

function requireRole<Row extends BoatAccess>(row: Row | undefined, role: BoatRole): Row {
  if (!row) throw new RefusalError('unauthorized');
  const refusalCode = findRoleRefusal(row, role);
  if (refusalCode) throw new RefusalError(refusalCode);
  return row;
}
