import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import type { Shape } from '@core/chart/shapes';
import { FONT_FAMILIES } from '@ui/fonts';

/** A shape's fields are primitives, so an unchanged shape is not rendered again. */
const ShapeElement = memo(function ShapeElement({ id, ...shape }: Shape) {
  const testID = `chart-${id}`;
  if (shape.kind === 'text') {
    const { kind, text, ...attributes } = shape;
    return (
      <Text testID={testID} fontFamily={FONT_FAMILIES.semiBold} {...attributes}>
        {text}
      </Text>
    );
  }
  const { kind, ...attributes } = shape;
  const Element = kind === 'path' ? Path : Circle;
  return <Element testID={testID} fill="none" {...attributes} />;
});

interface ShapeLayerProps {
  shapes: Shape[];
  transform?: string;
}

/** One SVG surface over the whole chart. A phone repaints all of it when any shape changes. */
export const ShapeLayer = memo(function ShapeLayer({ shapes, transform }: ShapeLayerProps) {
  if (shapes.length === 0) return null;
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%">
        <G transform={transform} strokeLinecap="round" strokeLinejoin="round">
          {shapes.map((shape) => (
            <ShapeElement key={shape.id} {...shape} />
          ))}
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
