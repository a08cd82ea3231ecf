import { isAvailableAsync } from 'expo-store-review';
import { AppState, TextInput } from 'react-native';

export { requestReview } from 'expo-store-review';

/** The device can show the store's prompt, and it would interrupt no typing. */
export const isGoodMomentToRate = async (): Promise<boolean> =>
  (await isAvailableAsync()) &&
  AppState.currentState === 'active' &&
  !TextInput.State.currentlyFocusedInput();
