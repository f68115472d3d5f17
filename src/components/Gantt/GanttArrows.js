import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeContext';
import { getSpanBounds, routeArrow, ROW_HEIGHT } from './chartGeometry';

const LINE_WIDTH = 1.5;
const HEAD_SIZE = 8;
const HEAD_PATH = `M1 0L${HEAD_SIZE} ${HEAD_SIZE / 2}L1 ${HEAD_SIZE}Z`;

const getCenterY = (row) => (row.index + 0.5) * ROW_HEIGHT;

function getSegmentFrame(start, end) {
  return {
    left: Math.min(start.x, end.x) - LINE_WIDTH / 2,
    top: Math.min(start.y, end.y) - LINE_WIDTH / 2,
    width: Math.abs(end.x - start.x) + LINE_WIDTH,
    height: Math.abs(end.y - start.y) + LINE_WIDTH,
  };
}

// The segments are views: Android draws an SVG into a bitmap, and a link can span years and rows.
function Arrow({ from, to, color }) {
  const corners = routeArrow(from, { ...to, x: to.x - HEAD_SIZE / 2 });
  const headPosition = { left: to.x - HEAD_SIZE, top: to.y - HEAD_SIZE / 2 };
  return (
    <>
      {corners.slice(1).map((corner, index) => (
        <View
          key={index}
          style={[styles.part, getSegmentFrame(corners[index], corner), { backgroundColor: color }]}
        />
      ))}
      <View testID="gantt-arrow" style={[styles.part, headPosition]}>
        <Svg width={HEAD_SIZE} height={HEAD_SIZE}>
          <Path d={HEAD_PATH} fill={color} />
        </Svg>
      </View>
    </>
  );
}

/** An arrow from each blocker to the task that waits on it. */
export function GanttArrows({ links, timeline, getSpan }) {
  const { colors } = useTheme();
  const getBounds = (row) => getSpanBounds(getSpan(row.task), timeline);
  return links.map(({ from, to }) => (
    <Arrow
      key={`${from.key}>${to.key}`}
      from={{ x: getBounds(from).right, y: getCenterY(from) }}
      to={{ x: getBounds(to).left, y: getCenterY(to) }}
      color={colors.muted}
    />
  ));
}

const styles = StyleSheet.create({
  part: { position: 'absolute', pointerEvents: 'none' },
});
