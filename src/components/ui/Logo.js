import { StyleSheet, View } from 'react-native';

import { LOGO_COLORS } from '../../theme/themes';

export function Logo({ size = 28 }) {
  const tileSize = size * 0.46;
  return (
    <View aria-hidden style={[styles.grid, { width: size, height: size }]}>
      {Object.values(LOGO_COLORS).map((backgroundColor, index) => (
        <View
          key={backgroundColor}
          style={{
            width: tileSize,
            height: tileSize,
            borderRadius: tileSize * (index === 0 ? 0.5 : 0.3),
            backgroundColor,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-between',
    justifyContent: 'space-between',
  },
});
