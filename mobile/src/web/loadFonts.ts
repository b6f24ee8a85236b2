import { logFailure } from '../stores/failures';

const FILES: Record<string, string> = {
  Inter_400Regular: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  Inter_600SemiBold: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  Ionicons: require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'),
};

/** Text is drawn at once in the system's face, which also stays if the files never arrive. Icons wait. */
export function loadFonts(): void {
  for (const [family, url] of Object.entries(FILES)) {
    const face = new FontFace(family, `url("${url}")`, { display: family === 'Ionicons' ? 'block' : 'swap' });
    document.fonts.add(face);
    face.load().catch((error) => logFailure('Loading a font', error));
  }
}
