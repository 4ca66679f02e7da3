import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import interBold from '../../assets/fonts/Inter-Bold.ttf';
import interRegular from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';
import { fonts } from './scales';

/** Returns true once loading has ended. After a failure, text appears in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fonts.regular]: interRegular,
    [fonts.semibold]: interSemiBold,
    [fonts.bold]: interBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
