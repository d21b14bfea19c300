export { RepeatSheet } from './components/RepeatSheet';
export { StandingScreen } from './components/StandingScreen';
export { StandingSheet } from './components/StandingSheet';
export { UntilField } from './components/UntilField';
export { useStartStanding } from './hooks';
export { usualUntil } from './until';
