import AsyncStorage from '@react-native-async-storage/async-storage';
import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// Reanimated subscribes to scroll events by the native tag, which the ScrollView mock lacks.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

afterEach(async () => {
  // The automatic cleanup yields first, which lets the app's timers update it outside of act().
  await cleanupAsync();
  await AsyncStorage.clear();
});
