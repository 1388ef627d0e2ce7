import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { usePalette } from '../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon. It is hidden from screen readers, so its parent carries the label. */
export function Icon({ name, size = 24, color }: IconProps) {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? palette.text} />
  );
}
