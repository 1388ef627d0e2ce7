import { ANCHOR, createSetup } from '../../../test/support/fixtures';
import { getDestination } from '../geo/geodesy';
import { getChartPalette } from './chartPalette';
import { createZoneLabels } from './zoneLabels';

const VIEWPORT = { center: ANCHOR, metresPerPoint: 0.25, width: 400, height: 400 };

function getLabelTexts(overrides) {
  const shapes = createZoneLabels(createSetup(overrides), VIEWPORT, getChartPalette('day'));
  return shapes.flatMap((shape) => shape.text ?? []);
}

test('the part of the circle outside the safe sector is labelled', () => {
  expect(getLabelTexts({ sector: { fromDeg: 270, toDeg: 90 } })).toContain('Keep out');
});

test('a scope label that would cover the label of an area is omitted', () => {
  const center = getDestination(ANCHOR, 345, 34);
  const area = [0, 120, 240].map((bearingDeg) => getDestination(center, bearingDeg, 8));

  expect(getLabelTexts({ keepOut: [area] })).toEqual(['Keep out', '3:1', '7:1']);
});
