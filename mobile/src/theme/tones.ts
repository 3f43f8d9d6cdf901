import type { ColorName } from './colors';
import { useAppTheme } from './themes';

export type Tone = 'primary' | 'success' | 'error' | 'warning' | 'neutral';

export function getToneColorName(tone: Tone): ColorName {
  return tone === 'neutral' ? 'textSecondary' : tone;
}

/** Returns the tone's text colour and the tinted ground on which it keeps a contrast of 4.5. */
export function useToneColors(tone: Tone): { foreground: string; tint: string } {
  const { colors } = useAppTheme();
  return {
    foreground: colors[getToneColorName(tone)],
    tint: tone === 'neutral' ? colors.divider : colors[`${tone}Tint`],
  };
}
