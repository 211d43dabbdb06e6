export const lightColors = {
  background: '#F4F7F7',
  surface: '#FFFFFF',
  text: '#10282A',
  textSecondary: '#4C6163',
  textDisabled: '#7B8F91',
  divider: '#DFE7E7',
  outline: '#7B8F91',
  primary: '#08676A',
  onPrimary: '#FFFFFF',
  onPrimaryTint: '#2D7E80',
  primaryTint: '#DDF4F3',
  accent: '#1DB3B3',
  info: '#1B4F9C',
  infoTint: '#E3EDFC',
  warning: '#7A4A00',
  warningTint: '#FFF0D1',
  success: '#1A6334',
  successTint: '#E0F3E5',
  error: '#A8261D',
  errorTint: '#FDE7E4',
  neutral: '#4C6163',
  neutralTint: '#E9EEEE',
  rightEye: '#08676A',
  leftEye: '#6B3FA0',
  scrim: 'rgba(12, 23, 24, 0.45)',
};

export const darkColors = {
  background: '#0C1718',
  surface: '#162425',
  text: '#E6F0F0',
  textSecondary: '#A2B6B7',
  textDisabled: '#6C8283',
  divider: '#27393A',
  outline: '#6C8283',
  primary: '#5ED4D4',
  onPrimary: '#00292B',
  onPrimaryTint: '#50BABB',
  primaryTint: '#123C3E',
  accent: '#1DB3B3',
  info: '#A9C8FA',
  infoTint: '#172C4B',
  warning: '#F5C878',
  warningTint: '#3D2C0A',
  success: '#97DDAC',
  successTint: '#14351F',
  error: '#FFB0A8',
  errorTint: '#47191A',
  neutral: '#A2B6B7',
  neutralTint: '#223233',
  rightEye: '#5ED4D4',
  leftEye: '#C9A9F2',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

const TONE_NAMES = ['primary', 'info', 'warning', 'success', 'error', 'neutral'];

/** Pairs each tone's text colour with its tint: `{info: {color, backgroundColor}, ...}`. */
export function createTones(colors) {
  return Object.fromEntries(
    TONE_NAMES.map((name) => [name, {color: colors[name], backgroundColor: colors[`${name}Tint`]}]),
  );
}
