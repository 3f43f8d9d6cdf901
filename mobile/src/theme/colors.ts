export const lightColors = {
  background: '#F5F5F5',
  surface: '#FFFFFF',
  /** Recessed ground on a surface: signature pad, PIN key, photo placeholder. */
  inset: '#F5F5F5',
  text: '#262626',
  textSecondary: '#595959',
  border: '#D9D9D9',
  divider: '#F0F0F0',
  skeleton: '#E6E6E6',
  header: '#0958D9',
  onHeader: '#FFFFFF',
  headerTrack: 'rgba(255, 255, 255, 0.28)',
  primary: '#0958D9',
  primaryTint: '#E6F4FF',
  success: '#237804',
  successTint: '#F0FAE6',
  error: '#CF1322',
  errorTint: '#FFF1F0',
  warning: '#AD4E00',
  warningTint: '#FFF7E6',
  /** Text and icons on a fill of primary, success, error or warning. */
  onAccent: '#FFFFFF',
  // The remaining tokens are the same in both schemes.
  brand: '#0958D9',
  brandSparkle: '#91CAFF',
  scrim: 'rgba(0, 0, 0, 0.5)',
  overlay: '#000000',
  onOverlay: '#FFFFFF',
  mark: '#FF3B30',
  ink: '#10239E',
  paper: '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;
export type Palette = Record<ColorName, string>;

export const darkColors: Palette = {
  ...lightColors,
  background: '#000000',
  surface: '#1F1F1F',
  inset: '#303030',
  text: '#FFFFFF',
  textSecondary: '#A6A6A6',
  border: '#434343',
  divider: '#303030',
  skeleton: '#303030',
  header: '#15325B',
  primary: '#65A9F3',
  primaryTint: '#111D2C',
  success: '#8FD460',
  successTint: '#162312',
  error: '#F37370',
  errorTint: '#2A1215',
  warning: '#F3B765',
  warningTint: '#2B1D11',
  onAccent: '#000000',
};
