// A browser moves out of the keyboard's way by itself, and the library would add Reanimated to the page.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';
