// A browser lifts the page itself, and the sheet library's own input throws there on blur.
export { TextInput as SheetInput } from 'react-native';
