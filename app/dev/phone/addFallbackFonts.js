const SCRIPT_RANGES = {
  Devanagari: 'U+900-97F',
  Bengali: 'U+980-9FF',
  Gurmukhi: 'U+A00-A7F',
  Gujarati: 'U+A80-AFF',
  Oriya: 'U+B00-B7F',
  Tamil: 'U+B80-BFF',
  Telugu: 'U+C00-C7F',
  Kannada: 'U+C80-CFF',
  Malayalam: 'U+D00-D7F',
};
const FALLBACK_STYLES = { 'PlusJakartaSans-Medium': 'Regular', 'PlusJakartaSans-Bold': 'Bold', 'PlusJakartaSans-ExtraBold': 'Bold' };

/** Shows Indian scripts in Noto Sans where it is installed, as Android does. Left to itself, Chromium on Linux picks a serif font. */
export const addFallbackFonts = () => {
  for (const [family, style] of Object.entries(FALLBACK_STYLES)) {
    for (const [script, unicodeRange] of Object.entries(SCRIPT_RANGES)) {
      document.fonts.add(new FontFace(family, `local(NotoSans${script}-${style})`, { unicodeRange }));
    }
  }
};
