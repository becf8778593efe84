import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';

export const FONT_ASSETS = { Montserrat_600SemiBold, Outfit_400Regular, Poppins_700Bold };
