import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeContext';

const STROKE_WIDTH = 6;

/** A decorative ring for a gradient background. `progress` runs from 0 to 1. */
export function ProgressRing({ progress, size = 56 }) {
  const { colors } = useTheme();
  const center = size / 2;
  const ringRadius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circle = { cx: center, cy: center, r: ringRadius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View aria-hidden style={{ transform: [{ rotate: '-90deg' }] }}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.onGradientTrack} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={colors.onPrimary}
            strokeLinecap="round"
            strokeDasharray={[circumference * progress, circumference]}
          />
        )}
      </Svg>
    </View>
  );
}
