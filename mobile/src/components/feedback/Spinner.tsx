import { ActivityIndicator } from 'react-native';
import { useTheme, type ColorName } from '../../theme';

/** A decorative progress indicator. Its parent carries the label or `aria-busy`. */
export function Spinner({
  color = 'primary',
  size = 'small',
}: {
  color?: ColorName;
  size?: 'small' | 'large';
}) {
  return <ActivityIndicator color={useTheme().colors[color]} size={size} aria-hidden />;
}
