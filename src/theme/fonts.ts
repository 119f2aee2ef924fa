import { Cinzel_400Regular } from '@expo-google-fonts/cinzel/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { PlayfairDisplay_500Medium } from '@expo-google-fonts/playfair-display/500Medium';

export const FONTS = { Cinzel_400Regular, Inter_400Regular, Inter_600SemiBold, PlayfairDisplay_500Medium };

export type FontName = keyof typeof FONTS;
