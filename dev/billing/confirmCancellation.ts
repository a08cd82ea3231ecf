// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- The store's page is outside the app's own dialogs.
import { Alert, Platform } from 'react-native';

const QUESTION = 'This stands in for the store’s subscription page. End the subscription now?';

export async function confirmCancellation(): Promise<boolean> {
  if (Platform.OS === 'web') return window.confirm(QUESTION);
  return new Promise((resolve) =>
    Alert.alert('Manage subscription', QUESTION, [
      { text: 'Keep it', onPress: () => resolve(false) },
      { text: 'End it', onPress: () => resolve(true) },
    ]),
  );
}
