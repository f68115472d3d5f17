import { StyleSheet, View } from 'react-native';

// In a browser, Animated renders on every frame, so this is a CSS animation.
export function Pulse({ style, ...viewProps }) {
  return <View style={[style, styles.pulse]} {...viewProps} />;
}

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: { from: { opacity: 0.4 }, to: { opacity: 1 } },
    animationDuration: '700ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});
