export type { ColorName } from './colors';
export { cardEdgeShadow, cardShadow, radius, spacing, touchTarget } from './metrics';
export { darkTheme, lightTheme, useAppTheme } from './themes';
export { getToneColorName, useToneColors, type Tone } from './tones';
export { fontFamily, typography, type TextVariant } from './typography';
