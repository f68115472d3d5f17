import Feather from '@expo/vector-icons/Feather';

import { useColor } from '../../theme/ThemeContext';

export function Icon({ name, size = 20, color = 'text', style }) {
  return <Feather aria-hidden name={name} size={size} color={useColor(color)} style={style} />;
}
