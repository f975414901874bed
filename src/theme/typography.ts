import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_SOURCES = {
  AmiriQuran_400Regular,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
};

const MEDIUM = 'PlusJakartaSans_500Medium';
const SEMIBOLD = 'PlusJakartaSans_600SemiBold';
const BOLD = 'PlusJakartaSans_700Bold';

export const TEXT_VARIANTS = {
  overline: {
    fontFamily: BOLD,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: BOLD, fontSize: 11, lineHeight: 16 },
  tab: { fontFamily: SEMIBOLD, fontSize: 11, lineHeight: 16 },
  caption: { fontFamily: MEDIUM, fontSize: 12, lineHeight: 17 },
  label: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 17 },
  control: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 19 },
  body: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 21 },
  bodyStrong: { fontFamily: BOLD, fontSize: 14, lineHeight: 21 },
  item: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 21 },
  itemStrong: { fontFamily: BOLD, fontSize: 15, lineHeight: 21 },
  passage: { fontFamily: MEDIUM, fontSize: 16, lineHeight: 26 },
  heading: { fontFamily: BOLD, fontSize: 18, lineHeight: 25, letterSpacing: -0.2 },
  subtitle: { fontFamily: BOLD, fontSize: 22, lineHeight: 30, letterSpacing: -0.4 },
  title: { fontFamily: BOLD, fontSize: 26, lineHeight: 34, letterSpacing: -0.5 },
  display: { fontFamily: BOLD, fontSize: 32, lineHeight: 42, letterSpacing: -0.6 },
  hero: { fontFamily: BOLD, fontSize: 54, lineHeight: 68 },
  arabic: { fontFamily: 'AmiriQuran_400Regular', fontSize: 25, lineHeight: 55, writingDirection: 'rtl' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 2;
/** Text that does not scroll grows less, so that it leaves room for the content. */
export const MAX_HEADER_FONT_SCALE = 1.3;

/** Upper estimates of glyph widths in the bold face, in ems. */
const SEPARATOR_WIDTH = 0.38;
const CHARACTER_WIDTH = 0.71;

/** Returns the font size at which an amount fills `width` on one line. */
export function getFittingFontSize(text: string, width: number): number {
  const separatorCount = text.replace(/[^.,\s]/g, '').length;
  return Math.floor(
    width / (separatorCount * SEPARATOR_WIDTH + (text.length - separatorCount) * CHARACTER_WIDTH),
  );
}
