import { PALETTES } from './palette';

const MIN_TEXT_CONTRAST = { day: 7, dark: 7, night: 4.5 };

const TEXT_ROLES = ['text', 'textMuted', 'primary', 'safe', 'caution', 'alarm'];
const SURFACE_ROLES = ['background', 'surface', 'surfaceRaised'];
const CONTAINER_ROLES = ['accentContainer', 'safeContainer', 'cautionContainer', 'alarmContainer'];

const TEXT_PAIRS = [
  ...TEXT_ROLES.flatMap((textRole) => SURFACE_ROLES.map((surfaceRole) => [textRole, surfaceRole])),
  ...CONTAINER_ROLES.map((containerRole) => ['text', containerRole]),
  ...CONTAINER_ROLES.map((containerRole) => ['primary', containerRole]),
  ['safe', 'safeContainer'],
  ['caution', 'cautionContainer'],
  ['alarm', 'alarmContainer'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onAlarmFill', 'alarmFill'],
];

function parseChannels(hexColor) {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255);
}

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = parseChannels(hexColor).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (themeName, palette) => {
  test.each(TEXT_PAIRS)('%s on %s meets the minimum text contrast', (foreground, background) => {
    const ratio = getContrastRatio(palette[foreground], palette[background]);
    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST[themeName]);
  });

  test.each(SURFACE_ROLES)('control outlines have a contrast of 3:1 on %s', (background) => {
    expect(getContrastRatio(palette.outline, palette[background])).toBeGreaterThanOrEqual(3);
  });
});

test.each(Object.entries(PALETTES.night))('the night colour %s is red or black', (_role, color) => {
  const [red, green, blue] = parseChannels(color);
  expect(Math.max(green, blue)).toBeLessThanOrEqual(0.4 * red);
});
