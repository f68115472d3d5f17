import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

const PULSE_TIMING = { duration: 700, useNativeDriver: true };

export function Pulse({ style, ...viewProps }) {
  const [opacity] = useState(() => new Animated.Value(0.4));

  useEffect(() => {
    const steps = [1, 0.4].map((toValue) => Animated.timing(opacity, { toValue, ...PULSE_TIMING }));
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return <Animated.View style={[style, { opacity }]} {...viewProps} />;
}
