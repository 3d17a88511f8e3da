/** The names under which the app and the viewer register the font files. */
export const fontFamilies = {
  title: 'Oswald_600SemiBold',
  body: 'Archivo_400Regular',
  bodyStrong: 'Archivo_600SemiBold',
  number: 'IBMPlexMono_500Medium',
} as const;

const title = { fontFamily: fontFamilies.title, textTransform: 'uppercase' } as const;

/** Title line heights are at least 1.3 times the font size; less clips Oswald's diacritics. */
export const typography = {
  display: { ...title, fontSize: 34, lineHeight: 45, letterSpacing: 0.3 },
  title: { ...title, fontSize: 24, lineHeight: 32, letterSpacing: 0.3 },
  heading: { ...title, fontSize: 19, lineHeight: 26, letterSpacing: 0.3 },
  label: { ...title, fontSize: 11, lineHeight: 16, letterSpacing: 1.4 },
  body: { fontFamily: fontFamilies.body, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.bodyStrong, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.body, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.bodyStrong, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fontFamilies.body, fontSize: 11, lineHeight: 15 },
  numberDisplay: {
    fontFamily: fontFamilies.number,
    fontSize: 38,
    lineHeight: 46,
    letterSpacing: -1,
  },
  numberLarge: {
    fontFamily: fontFamilies.number,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.6,
  },
  number: { fontFamily: fontFamilies.number, fontSize: 16, lineHeight: 21, letterSpacing: -0.4 },
  numberSmall: { fontFamily: fontFamilies.number, fontSize: 12, lineHeight: 16 },
} as const;

export type TypographyVariant = keyof typeof typography;
