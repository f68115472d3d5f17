import { LinearGradient } from 'expo-linear-gradient';

import { useTheme } from '../../theme/ThemeContext';

const LEFT = { x: 0, y: 0.5 };
const RIGHT = { x: 1, y: 0.5 };

export function Gradient(gradientProps) {
  const { colors } = useTheme();
  return <LinearGradient colors={colors.gradient} start={LEFT} end={RIGHT} {...gradientProps} />;
}
