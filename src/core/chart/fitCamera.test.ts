import * as fc from 'fast-check';

import { ANCHOR, createSetup } from '../../../test/support/fixtures';
import { getSwingCircle } from '../anchor/swingCircle';
import { getDestination } from '../geo/geodesy';
import { projectPosition } from './camera';
import { fitCamera } from './fitCamera';

const SIZE = { width: 320, height: 510 };
const INSETS = { top: 130, right: 64, bottom: 80, left: 0 };

function createScene(boatPosition, setup = createSetup()) {
  return { setup, boat: { position: boatPosition, accuracyM: 5 }, track: [], nowMs: 0 };
}

function expectUncovered(camera, position) {
  const { x, y } = projectPosition({ ...camera, ...SIZE }, position);
  expect(x).toBeGreaterThan(INSETS.left);
  expect(x).toBeLessThan(SIZE.width - INSETS.right);
  expect(y).toBeGreaterThan(INSETS.top);
  expect(y).toBeLessThan(SIZE.height - INSETS.bottom);
}

test('the alarm limit and the boat are in the uncovered part, anywhere on Earth', () => {
  const anchorageArbitrary = fc.record({
    anchor: fc.constantFrom(
      ANCHOR,
      { lat: 78, lon: 15 },
      { lat: -17, lon: 179.9999 },
      { lat: 0, lon: 0 },
    ),
    manualRadiusM: fc.integer({ min: 1, max: 500 }),
    bearingDeg: fc.nat(359),
    distanceM: fc.nat(3000),
  });
  fc.assert(
    fc.property(anchorageArbitrary, ({ anchor, manualRadiusM, bearingDeg, distanceM }) => {
      const setup = createSetup({ anchor, manualRadiusM });
      const boatPosition = getDestination(anchor, bearingDeg, distanceM);
      const camera = fitCamera(createScene(boatPosition, setup), SIZE, { insets: INSETS });
      expectUncovered(camera, boatPosition);
      for (const edgeBearingDeg of [0, 90, 180, 270]) {
        expectUncovered(
          camera,
          getDestination(anchor, edgeBearingDeg, getSwingCircle(setup).limitM),
        );
      }
    }),
    { seed: 1 },
  );
});

test('the camera stands still while the boat swings inside the limit', () => {
  const swungScene = createScene(getDestination(ANCHOR, 200, 24));
  expect(fitCamera(swungScene, SIZE)).toEqual(fitCamera(createScene(ANCHOR), SIZE));
});

test('a crew phone ashore does not zoom the chart out', () => {
  const markers = [{ id: 'own', kind: 'phone', position: getDestination(ANCHOR, 0, 2000) }];
  const scene = createScene(ANCHOR);
  expect(fitCamera({ ...scene, markers }, SIZE)).toEqual(fitCamera(scene, SIZE));
});

test('further positions are kept in view', () => {
  const position = getDestination(ANCHOR, 60, 300);
  expectUncovered(
    fitCamera(createScene(ANCHOR), SIZE, { insets: INSETS, positions: [position] }),
    position,
  );
});

test('a chart that is fully covered keeps a usable scale', () => {
  const camera = fitCamera(createScene(ANCHOR), SIZE, { insets: { ...INSETS, bottom: 600 } });
  expect(camera.metresPerPoint).toBeCloseTo(1.5, 1);
});
