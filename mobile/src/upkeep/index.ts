export { UpkeepScreen } from './components/UpkeepScreen';
export { useUpkeepCount } from './hooks';
