export { AdminMenuScreen } from './AdminMenuScreen';
