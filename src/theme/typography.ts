import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { StyleSheet } from 'react-native';

// Android picks a custom font by family alone, so each weight is a family.
export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold };

const REGULAR = 'Inter_400Regular';
const SEMIBOLD = 'Inter_600SemiBold';
const EXTRA_BOLD = 'Inter_800ExtraBold';

export const TYPE = StyleSheet.create({
  hero: { fontFamily: EXTRA_BOLD, fontSize: 40, fontVariant: ['tabular-nums'] },
  title: { fontFamily: EXTRA_BOLD, fontSize: 26 },
  total: { fontFamily: EXTRA_BOLD, fontSize: 20, fontVariant: ['tabular-nums'] },
  heading: { fontFamily: SEMIBOLD, fontSize: 18 },
  action: { fontFamily: EXTRA_BOLD, fontSize: 16 },
  input: { fontFamily: REGULAR, fontSize: 16 },
  numberInput: { fontFamily: SEMIBOLD, fontSize: 18, fontVariant: ['tabular-nums'] },
  figure: { fontFamily: SEMIBOLD, fontSize: 15, fontVariant: ['tabular-nums'] },
  strong: { fontFamily: SEMIBOLD, fontSize: 15 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: SEMIBOLD, fontSize: 13 },
  detail: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  overline: { fontFamily: SEMIBOLD, fontSize: 12, letterSpacing: 0.4, textTransform: 'uppercase' },
  badge: { fontFamily: SEMIBOLD, fontSize: 12 },
  caption: { fontFamily: REGULAR, fontSize: 12, lineHeight: 16 },
});
