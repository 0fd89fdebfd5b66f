const LIGHT_COLORS = {
  header: '#0E4A41',
  headerTrack: '#09352E',
  headerSelected: '#FFFFFF',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#B9D6CF',
  background: '#FFFFFF',
  card: '#F3F5F4',
  divider: '#E2E7E5',
  outline: '#82908B',
  text: '#14201D',
  textMuted: '#566460',
  primary: '#0F6355',
  onPrimary: '#FFFFFF',
  primarySoft: '#E0F0EB',
  accent: '#B3261E',
  onAccent: '#FFFFFF',
  accentSoft: '#FBE7E4',
  warning: '#7A4B00',
  warningSoft: '#FDF0D2',
  scrim: '#00000099',
  shadow: '#0000004D',
};

const DARK_COLORS = {
  header: '#0B2F2A',
  headerTrack: '#061D1A',
  headerSelected: '#1C4A40',
  onHeader: '#F2F7F5',
  onHeaderMuted: '#9DBFB7',
  background: '#101615',
  card: '#1B2422',
  divider: '#2A3633',
  outline: '#6B7B76',
  text: '#EAF1EE',
  textMuted: '#9FB0AB',
  primary: '#6FD3BC',
  onPrimary: '#06251F',
  primarySoft: '#16382F',
  accent: '#FF9C92',
  onAccent: '#3D0704',
  accentSoft: '#42201D',
  warning: '#F3C56B',
  warningSoft: '#3A2D10',
  scrim: '#000000B3',
  shadow: '#00000080',
};

const FONTS = {
  medium: 'PlusJakartaSans-Medium',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

const TYPOGRAPHY = {
  display: { fontFamily: FONTS.extraBold, fontSize: 40, lineHeight: 48, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  section: { fontFamily: FONTS.extraBold, fontSize: 16, lineHeight: 22 },
  lead: { fontFamily: FONTS.medium, fontSize: 18, lineHeight: 26 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  smallBold: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 15 },
  overline: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 15, letterSpacing: 0.5, textTransform: 'uppercase' },
};

/** The foreground and background colour names of each status tone. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primarySoft' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  neutral: { foreground: 'textMuted', background: 'divider' },
};

export const lightTheme = { isDark: false, colors: LIGHT_COLORS, fonts: FONTS, typography: TYPOGRAPHY };

export const darkTheme = { ...lightTheme, isDark: true, colors: DARK_COLORS };
