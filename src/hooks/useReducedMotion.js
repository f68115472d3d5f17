import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useMotionStore = create((set) => {
  const setIsReduced = (isReduced) => set({ isReduced });
  AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
  return { isReduced: false };
});

export function useReducedMotion() {
  return useMotionStore((state) => state.isReduced);
}
