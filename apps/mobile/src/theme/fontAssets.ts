import { BeVietnamPro_400Regular } from '@expo-google-fonts/be-vietnam-pro/400Regular';
import { BeVietnamPro_500Medium } from '@expo-google-fonts/be-vietnam-pro/500Medium';
import { BeVietnamPro_600SemiBold } from '@expo-google-fonts/be-vietnam-pro/600SemiBold';
import { BeVietnamPro_700Bold } from '@expo-google-fonts/be-vietnam-pro/700Bold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { FONTS } from './typography';

export const FONT_ASSETS = {
  [FONTS.regular]: BeVietnamPro_400Regular,
  [FONTS.medium]: BeVietnamPro_500Medium,
  [FONTS.semiBold]: BeVietnamPro_600SemiBold,
  [FONTS.bold]: BeVietnamPro_700Bold,
  [FONTS.serif]: Literata_400Regular,
  [FONTS.serifItalic]: Literata_400Regular_Italic,
  [FONTS.serifSemiBold]: Literata_600SemiBold,
  [FONTS.phonetic]: NotoSans_400Regular,
};
