import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import type { TextStyle } from 'react-native';

/** One family per weight: on Android, `fontWeight` drops a custom font. */
export const fontAssets = {
  BricolageBold: BricolageGrotesque_700Bold,
  GeistRegular: Geist_400Regular,
  GeistMedium: Geist_500Medium,
  GeistSemiBold: Geist_600SemiBold,
};

/** Upper limit of the system's text size setting. */
export const MAX_FONT_SCALE = 1.6;

function createTextStyle(
  fontFamily: keyof typeof fontAssets,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return {
    fontFamily,
    fontSize,
    lineHeight,
    letterSpacing: fontFamily === 'BricolageBold' ? -0.02 * fontSize : 0,
  };
}

export const textVariants = {
  hero: createTextStyle('BricolageBold', 44, 52),
  display: createTextStyle('BricolageBold', 31, 36),
  title: createTextStyle('BricolageBold', 23, 28),
  heading: createTextStyle('BricolageBold', 20, 25),
  number: createTextStyle('BricolageBold', 17, 22),
  headline: createTextStyle('GeistSemiBold', 16, 21),
  label: createTextStyle('GeistSemiBold', 15, 20),
  item: createTextStyle('GeistMedium', 14.5, 19),
  control: createTextStyle('GeistSemiBold', 13, 17),
  body: createTextStyle('GeistRegular', 13.5, 19),
  notice: createTextStyle('GeistMedium', 13, 18),
  caption: createTextStyle('GeistRegular', 12, 16),
  captionStrong: createTextStyle('GeistMedium', 12, 16),
  badge: createTextStyle('GeistSemiBold', 11, 14),
  overline: { ...createTextStyle('GeistSemiBold', 12, 16), letterSpacing: 0.4, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
