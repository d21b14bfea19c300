export { FirstDayScreen } from './components/FirstDayScreen';
export { PosterScreen } from './components/PosterScreen';
export { useStepsLeft } from './hooks';
