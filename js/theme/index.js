import {fontFamilies} from '../platform/Fonts';

export const colors = {
  /** Outlines and fills only: as text, or under white text, it fails contrast. */
  brand: '#1db3b3',
  brandLight: '#5ed4d4',
  /** Teal text, and fills under white text. */
  primary: '#0f7777',
  selected: '#c9ffff',
  wash: '#eefafa',
  page: '#ffffff',
  grouped: '#f2f2f2',
  hairline: '#dddddd',
  fieldEdge: '#858585',
  text: '#062e2e',
  secondary: '#5c6666',
  onPrimary: '#ffffff',
  accent: '#ffa500',
  danger: '#c62828',
  dangerWash: '#fdeeee',
  warning: '#9a5b00',
  warningWash: '#fff5e2',
  success: '#007500',
  successWash: '#ebf7eb',
  backdrop: '#00000088',
  toast: '#333333',
  black: '#000000',
  marker: '#5effff',
  markerActive: '#ffb506',
  markerHalo: '#00000099',
  transparent: 'transparent',
};

/** Behind each profile's initials, in the order that they were added. */
export const profileTints = ['#c9ffff', '#ffe0a3', '#e3d7ff', '#ffd3dc', '#cdf0b8', '#cfe3ff'];

export const space = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const radius = {field: 8, tile: 12, panel: 22, pill: 28};
export const border = {thin: 1, panel: 1.5, thick: 2.5};
export const size = {
  touch: 48,
  button: 54,
  bar: 60,
  icon: 24,
  iconSmall: 18,
  iconLarge: 34,
  illustration: 72,
  /** A picture that is made out with glasses off. */
  sign: 88,
  thumbnail: 64,
  note: 104,
  loupe: 132,
  diagram: 156,
  chart: 190,
  /** The widest that a page grows in a desktop browser. */
  page: 560,
};
export const opacity = {pressed: 0.6, disabled: 0.45};
export const shadows = {tile: {boxShadow: '1px 3px 8px #062e2e33'}};

const regular = {fontFamily: fontFamilies.regular, fontWeight: '400'};
const bold = {fontFamily: fontFamilies.bold, fontWeight: '600'};
export const fonts = {regular, bold};

export const type = {
  countdown: {...bold, fontSize: 88, lineHeight: 92, fontVariant: ['tabular-nums']},
  figure: {...bold, fontSize: 46, lineHeight: 56, fontVariant: ['tabular-nums']},
  display: {...bold, fontSize: 30, lineHeight: 38},
  heading: {...bold, fontSize: 22, lineHeight: 30},
  title: {...bold, fontSize: 19, lineHeight: 26},
  large: {...regular, fontSize: 19, lineHeight: 28},
  body: {...regular, fontSize: 17, lineHeight: 24},
  small: {...regular, fontSize: 15, lineHeight: 21},
};

/** Text and background for each kind of message. */
export const tones = {
  info: {text: colors.primary, wash: colors.wash},
  success: {text: colors.success, wash: colors.successWash},
  warning: {text: colors.warning, wash: colors.warningWash},
  danger: {text: colors.danger, wash: colors.dangerWash},
};
