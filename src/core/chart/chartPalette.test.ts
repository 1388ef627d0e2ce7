import { getChartPalette } from './chartPalette';

function isRedOrBlack(hexColor) {
  const [red, green, blue] = Buffer.from(hexColor.slice(1), 'hex');
  return Math.max(green, blue) <= 0.4 * red;
}

test.each(['standard', 'satellite'])('the %s night chart is only red and black', (view) => {
  const colors = Object.values(getChartPalette('night', view)).flat();
  expect(colors.filter((color) => !isRedOrBlack(color))).toEqual([]);
});
