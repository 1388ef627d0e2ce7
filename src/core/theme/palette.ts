export type ThemeName = 'day' | 'dark' | 'night';

export interface Palette {
  background: string;
  surface: string;
  surfaceRaised: string;
  text: string;
  textMuted: string;
  /** Borders of controls. */
  outline: string;
  divider: string;
  /** Links, icons and selected controls. */
  primary: string;
  onPrimary: string;
  /** The one main action of a screen. */
  accent: string;
  onAccent: string;
  accentContainer: string;
  safe: string;
  safeContainer: string;
  caution: string;
  cautionContainer: string;
  /** Alarm text on a normal surface. */
  alarm: string;
  alarmContainer: string;
  /** Solid fill for an alarm in progress. */
  alarmFill: string;
  onAlarmFill: string;
  scrim: string;
}

export const PALETTES: Record<ThemeName, Palette> = {
  day: {
    background: '#F6F3EA',
    surface: '#FFFDF7',
    surfaceRaised: '#ECE8DB',
    text: '#0B1F33',
    textMuted: '#3A4B5C',
    outline: '#6B7885',
    divider: '#D9D5C7',
    primary: '#0F2C4A',
    onPrimary: '#FFFDF7',
    accent: '#FFB938',
    onAccent: '#0B1F33',
    accentContainer: '#FCE3AE',
    safe: '#07513F',
    safeContainer: '#D3EEE2',
    caution: '#643E00',
    cautionContainer: '#FDE7B8',
    alarm: '#930F14',
    alarmContainer: '#FDE0DC',
    alarmFill: '#A81218',
    onAlarmFill: '#FFFFFF',
    scrim: '#07131F99',
  },
  dark: {
    background: '#07131F',
    surface: '#0E2133',
    surfaceRaised: '#173049',
    text: '#F3F0E6',
    textMuted: '#B9C7D4',
    outline: '#73889C',
    divider: '#233D57',
    primary: '#FFC455',
    onPrimary: '#07131F',
    accent: '#FFB938',
    onAccent: '#07131F',
    accentContainer: '#3D3217',
    safe: '#6FE0B8',
    safeContainer: '#0B3630',
    caution: '#FFCB6B',
    cautionContainer: '#3A2C0E',
    alarm: '#FFB0A8',
    alarmContainer: '#4A1114',
    alarmFill: '#A81218',
    onAlarmFill: '#FFFFFF',
    scrim: '#000000B3',
  },
  night: {
    background: '#000000',
    surface: '#0F0000',
    surfaceRaised: '#200202',
    text: '#FF4A3A',
    textMuted: '#EE3A2C',
    outline: '#C22A1F',
    divider: '#470B07',
    primary: '#FF4A3A',
    onPrimary: '#000000',
    accent: '#EE3A2C',
    onAccent: '#000000',
    accentContainer: '#360503',
    safe: '#EE3A2C',
    safeContainer: '#200202',
    caution: '#FF4A3A',
    cautionContainer: '#2A0302',
    alarm: '#FF5A48',
    alarmContainer: '#2E0302',
    alarmFill: '#FF3B2B',
    onAlarmFill: '#000000',
    scrim: '#000000CC',
  },
};
