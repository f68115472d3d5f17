import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeContext';
import { BAR_HEIGHT, MILESTONE_SIZE } from './chartGeometry';

const CORNER_RADIUS = 7;
const HANDLE_INSET = 7;
const MIN_WIDTH_FOR_HANDLES = 34;
const HALF_MILESTONE = MILESTONE_SIZE / 2;
const DIAMOND_PATH = [
  `M${HALF_MILESTONE} 2`,
  `L${MILESTONE_SIZE - 2} ${HALF_MILESTONE}`,
  `L${HALF_MILESTONE} ${MILESTONE_SIZE - 2}`,
  `L2 ${HALF_MILESTONE}Z`,
].join('');

export function BarShape({ kind, width, quadrant, hasHandles }) {
  const { ink, tint } = useTheme().quadrants[quadrant];

  if (kind === 'milestone') {
    return (
      <Svg width={MILESTONE_SIZE} height={MILESTONE_SIZE}>
        <Path d={DIAMOND_PATH} fill={ink} stroke={ink} strokeWidth={3} strokeLinejoin="round" />
      </Svg>
    );
  }

  const isOpenEnded = kind === 'openEnded';
  const handlesPath = [HANDLE_INSET, width - HANDLE_INSET]
    .map((x) => `M${x} ${HANDLE_INSET}V${BAR_HEIGHT - HANDLE_INSET}`)
    .join('');
  return (
    <Svg width={width} height={BAR_HEIGHT}>
      <Rect
        x={1}
        y={1}
        width={Math.max(width - 2, 0)}
        height={BAR_HEIGHT - 2}
        rx={Math.min(CORNER_RADIUS, width / 3)}
        fill={isOpenEnded ? tint : ink}
        stroke={ink}
        strokeWidth={1.5}
        strokeDasharray={isOpenEnded ? '4 3' : undefined}
      />
      {hasHandles && width >= MIN_WIDTH_FOR_HANDLES && (
        <Path d={handlesPath} stroke={tint} strokeWidth={2} strokeLinecap="round" opacity={0.7} />
      )}
    </Svg>
  );
}
