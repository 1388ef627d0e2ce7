import { expect, type PhoneDriver } from './phoneDriver';
import { getField } from './watchActions';

/** Opens the zone list from the open anchor sheet. */
export async function openZoneList(phone: PhoneDriver) {
  await phone.getButton(/^Zones/).click();
}

export async function typeSector(phone: PhoneDriver, fromDeg, toDeg) {
  await getField(phone, 'From').fill(String(fromDeg));
  await getField(phone, 'To').fill(String(toDeg));
}

export async function addSector(phone: PhoneDriver, fromDeg: number, toDeg: number) {
  await phone.getButton(/^Add a safe sector/).click();
  await typeSector(phone, fromDeg, toDeg);
  await phone.getButton('Done').click();
}

/** Adds the default square, which lies on the opposite side of the anchor from the boat. */
export async function addKeepOutArea(phone: PhoneDriver) {
  await phone.getButton(/^Add a keep-out area/).click();
  await phone.getButton('Done').click();
}

/** The centre of a chart handle, once the chart has stopped refitting. */
export async function getHandlePoint(phone: PhoneDriver, name: string) {
  const handle = phone.getButton(name);
  await expect(handle).toBeInViewport();
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function dragHandle(phone: PhoneDriver, name: string, { x, y }) {
  await phone.getButton(name).hover();
  await phone.page.mouse.down();
  await phone.page.mouse.move(x, y, { steps: 8 });
  await phone.page.mouse.up();
}

/** Drops the anchor at the origin, and leaves the boat 20 m south of it. */
export async function dropAnchorAndFallBack(phone: PhoneDriver) {
  await phone.getButton('Drop anchor').click();
  await phone.moveBoat(20, { bearingDeg: 180 });
}
