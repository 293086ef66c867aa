import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import bold from '../../assets/fonts/Figtree-Bold.ttf';
import extrabold from '../../assets/fonts/Figtree-ExtraBold.ttf';
import normal from '../../assets/fonts/Figtree-Regular.ttf';
import semibold from '../../assets/fonts/Figtree-SemiBold.ttf';
import mono from '../../assets/fonts/JetBrainsMono-Regular.ttf';
import { FONTS } from '../../theme/typography';

/** True once the fonts are in, or have failed and left the system's in their place. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    ...Ionicons.font,
    [FONTS.normal]: normal,
    [FONTS.semibold]: semibold,
    [FONTS.bold]: bold,
    [FONTS.extrabold]: extrabold,
    [FONTS.mono]: mono,
  });
  return loaded || error !== null;
}
