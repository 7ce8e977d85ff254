import { StyleSheet } from 'react-native';

/** One family per weight: Android ignores `fontWeight` on a font loaded at run time. */
export const FONTS = {
  regular: 'BeVietnamPro_400Regular',
  medium: 'BeVietnamPro_500Medium',
  semiBold: 'BeVietnamPro_600SemiBold',
  bold: 'BeVietnamPro_700Bold',
  serif: 'Literata_400Regular',
  serifItalic: 'Literata_400Regular_Italic',
  serifSemiBold: 'Literata_600SemiBold',
  phonetic: 'NotoSans_400Regular',
};

/** The system's text size applies up to this factor. iOS's largest is above 3.5. */
export const MAX_FONT_SCALE = 2;

export const TEXT_STYLES = StyleSheet.create({
  // The interface.
  title: { fontFamily: FONTS.bold, fontSize: 25, lineHeight: 33, letterSpacing: -0.4 },
  section: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 25, letterSpacing: -0.2 },
  button: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  chip: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 19 },

  // English being studied.
  headword: { fontFamily: FONTS.serifSemiBold, fontSize: 32, lineHeight: 42 },
  prompt: { fontFamily: FONTS.serifSemiBold, fontSize: 26, lineHeight: 35 },
  studyTitle: { fontFamily: FONTS.serifSemiBold, fontSize: 22, lineHeight: 29 },
  reading: { fontFamily: FONTS.serif, fontSize: 19, lineHeight: 30 },
  study: { fontFamily: FONTS.serif, fontSize: 16, lineHeight: 25 },
  example: { fontFamily: FONTS.serifItalic, fontSize: 16, lineHeight: 25 },
  phonetic: { fontFamily: FONTS.phonetic, fontSize: 15, lineHeight: 22 },
});

export type TextVariant = keyof typeof TEXT_STYLES;
