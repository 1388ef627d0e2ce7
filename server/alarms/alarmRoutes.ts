import type { Express } from 'express';

import { alarmReportSchema } from '@core/wire/alarmEvent';
import { ringSchema } from '@core/wire/live';
import { RefusalError } from '@core/wire/refusal';

import { authorizeBoat, readBoatCredentials } from '../access/authorize';
import { changeBoat, lockBoat } from '../boats/boatTransaction';
import type { ServerContext } from '../context';
import { readBody } from '../http/request';
import { writeLiveStatusUnderLock } from '../live/liveQueries';
import { publishBoatChange } from '../push/boatChanges';
import { ensureSession } from '../sessions/sessionQueries';
import { saveAcknowledgement, saveAlarmEvent } from './alarmQueries';

export function addAlarmRoutes(app: Express, context: ServerContext): void {
  const { database } = context;

  app.post('/boats/:boatId/alarms', async (request, response) => {
    const access = await authorizeBoat(context, request, 'primary', 'premium');
    const { live, ...alarm } = await readBody(request, alarmReportSchema);
    const { boatId } = access;
    await lockBoat(database, boatId, async (transaction, primaryDeviceId) => {
      if (primaryDeviceId !== access.deviceId) throw new RefusalError('not_primary');
      const { isEnded } = await ensureSession(transaction, { boatId, sessionId: alarm.sessionId });
      const isNewRing = await saveAlarmEvent(transaction, access, alarm);
      if (isNewRing && !isEnded) await publishBoatChange(transaction, { boatId, alarm });
      if (live) await writeLiveStatusUnderLock(transaction, readBoatCredentials(request), live);
    });
    response.sendStatus(204);
  });

  app.post('/boats/:boatId/acknowledgements', async (request, response) => {
    const access = await authorizeBoat(context, request, 'member', 'premium');
    const ring = await readBody(request, ringSchema);
    await changeBoat(database, access.boatId, (transaction) =>
      saveAcknowledgement(transaction, access, ring),
    );
    response.sendStatus(204);
  });
}
