import { useWindowDimensions } from 'react-native';

/** `layout` is how large the user wants text; `font` is the part that the app must apply itself. */
export const useTextScale = () => ({ layout: useWindowDimensions().fontScale, font: 1 });
