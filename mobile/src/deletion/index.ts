export { DeletionsScreen } from './components/DeletionsScreen';
