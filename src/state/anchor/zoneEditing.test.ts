import { setEdgeText } from '@core/anchor/sectorEdit';

import { startTestApp } from '../../../test/support/testApp';

const SECTOR = { fromDeg: 270, toDeg: 90 };

const getState = (app) => app.services.anchorDraft.store.getState();

async function startWithSectorEdit() {
  const app = await startTestApp();
  await app.sendFix(0);
  app.services.anchorDraft.dropAnchor();
  await app.sendFix(20);
  app.services.anchorDraft.startSectorEdit();
  return app;
}

test('an invalid zone does not reach the draft', async () => {
  const app = await startWithSectorEdit();
  app.services.anchorDraft.setZoneEdit(setEdgeText(getState(app).zoneEdit, 'fromDeg', '80'));

  app.services.anchorDraft.confirmZoneEdit();

  expect(getState(app).draft.values.sector).toBeNull();
});

test('a zone reaches the draft while a length field is invalid', async () => {
  const app = await startWithSectorEdit();
  app.services.anchorDraft.updateForm({ depthM: { text: '', units: 'metric' } });

  app.services.anchorDraft.confirmZoneEdit();

  expect(getState(app).draft.values.sector).toEqual(SECTOR);
});

test('the zones of an unarmed drop survive a restart', async () => {
  const app = await startWithSectorEdit();
  app.services.anchorDraft.confirmZoneEdit();
  await app.advanceTime(1);

  const restartedApp = await app.restartApp();

  expect(getState(restartedApp).draft.values.sector).toEqual(SECTOR);
});
