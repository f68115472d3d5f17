import { StyleSheet, View } from 'react-native';

// In a browser, Animated renders on every frame. As a Suspense fallback it would keep interrupting
// the render of the screen that it stands in for, so this is a CSS animation.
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
