import { StyleSheet, Text } from 'react-native';

import { FONT_FAMILIES } from '@ui/fonts';

import { NO_READING } from './watchSummary';

const UNIT_SIZE_RATIO = 0.4;
const LINE_HEIGHT_RATIO = 1.15;

interface DistanceFigureProps {
  /** A value and its unit, such as `23 m`. Null when the position is not current. */
  distance: string | null;
  fontSize: number;
  color: string;
  testID: string;
}

/** The distance from the anchor in large figures. It is too large to need the system's text scale. */
export function DistanceFigure({ distance, fontSize, color, testID }: DistanceFigureProps) {
  const [value, unit] = distance?.split(' ') ?? [NO_READING];
  const lineHeight = Math.ceil(fontSize * LINE_HEIGHT_RATIO);
  return (
    <Text
      testID={testID}
      role="img"
      aria-label={`Distance from anchor: ${distance ?? 'unknown'}`}
      allowFontScaling={false}
      style={[styles.figure, { color, fontSize, lineHeight, height: lineHeight }]}
    >
      {value}
      {unit && <Text style={{ fontSize: fontSize * UNIT_SIZE_RATIO }}> {unit}</Text>}
    </Text>
  );
}

const styles = StyleSheet.create({
  figure: { fontFamily: FONT_FAMILIES.semiBold },
});
