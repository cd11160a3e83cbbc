import {Easing, ReduceMotion} from 'react-native-reanimated';

/**
 * Reanimated configurations. With Reduce Motion, Reanimated skips every one
 * except `fade`.
 */
export const motion = {
  press: {duration: 100},
  selection: {duration: 160, easing: Easing.out(Easing.ease)},
  pinSelection: {duration: 180},
  fade: {duration: 200, reduceMotion: ReduceMotion.Never},
  toggleSpring: {damping: 12, stiffness: 260, mass: 1},
  sheetSpring: {damping: 24, stiffness: 240, mass: 1},
  skeletonLoop: {duration: 1200, isAlternating: false},
  equalizerLoop: {duration: 600, isAlternating: true},
} as const;
