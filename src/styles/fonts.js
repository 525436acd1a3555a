// Android registers a runtime-loaded font as regular only, so each weight has its own family.
const LATIN = { regular: 'NotoSans-Regular', bold: 'NotoSans-Bold', lineHeightRatio: 1.36 };
const TRADITIONAL_CHINESE = {
  regular: 'NotoSansTC-SemiBold',
  bold: 'NotoSansTC-SemiBold',
  lineHeightRatio: 1.45,
};

// Thai and Vietnamese stack marks above and below a letter; a tighter line height clips them.
const TYPEFACES_BY_LANGUAGE = {
  ja: { regular: 'NotoSansJP-Regular', bold: 'NotoSansJP-Bold', lineHeightRatio: 1.45 },
  'zh-Hans': { regular: 'NotoSansSC-SemiBold', bold: 'NotoSansSC-SemiBold', lineHeightRatio: 1.45 },
  'zh-Hant': TRADITIONAL_CHINESE,
  yue: TRADITIONAL_CHINESE,
  ko: { regular: 'NotoSansKR-SemiBold', bold: 'NotoSansKR-SemiBold', lineHeightRatio: 1.45 },
  th: { regular: 'NotoSansThai-Regular', bold: 'NotoSansThai-Bold', lineHeightRatio: 1.6 },
  vi: { ...LATIN, lineHeightRatio: 1.5 },
};

/** Returns the font families and line height ratio for text written in `languageCode`. */
export function getTypeface(languageCode) {
  return TYPEFACES_BY_LANGUAGE[languageCode] ?? LATIN;
}
