import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme, type ColorName } from '../../theme';

/** A Feather name, or a MaterialCommunityIcons name for subjects that Feather lacks. */
export type IconName =
  keyof typeof Feather.glyphMap | { material: keyof typeof MaterialCommunityIcons.glyphMap };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The text beside it, or its parent's label, carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const glyphProps = { size, color: useTheme().colors[color], 'aria-hidden': true };
  return typeof name === 'string' ? (
    <Feather name={name} {...glyphProps} />
  ) : (
    <MaterialCommunityIcons name={name.material} {...glyphProps} />
  );
}
