export { KiosksScreen } from './components/KiosksScreen';
