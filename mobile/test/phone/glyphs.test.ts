import IONICONS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { GLYPHS } from '@/components/common/glyphs';

test('each listed icon has the code point that the installed font gives it', () => {
  expect(IONICONS).toMatchObject(GLYPHS);
});
