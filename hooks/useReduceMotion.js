import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

// Nothing moves until the system has said that it may.
const useMotion = create(() => ({ isReduced: true }));
const remember = (isReduced) => useMotion.setState({ isReduced });

AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener('reduceMotionChanged', remember);

export const useReduceMotion = () => useMotion((motion) => motion.isReduced);
