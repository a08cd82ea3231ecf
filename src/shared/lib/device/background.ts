import { AppState } from 'react-native';

/** Out of sight. An iPhone app under Control Centre or a call banner isn't, and still gets fixes. */
export const isInBackground = (): boolean => AppState.currentState === 'background';
