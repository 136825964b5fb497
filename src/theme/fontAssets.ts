import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { DMSans_800ExtraBold } from '@expo-google-fonts/dm-sans/800ExtraBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { FontSource } from 'expo-font';

import { fontFamilies } from './textStyles';

// Each import names one weight. A package's index would bundle all of its font files.
export const fontAssets: Record<string, FontSource> = {
  [fontFamilies.display]: DMSans_800ExtraBold,
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.semiBold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
  ...MaterialCommunityIcons.font,
};
