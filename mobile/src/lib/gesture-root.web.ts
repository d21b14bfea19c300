// Nothing is dragged in the web build.
export { View as GestureRoot } from 'react-native';
