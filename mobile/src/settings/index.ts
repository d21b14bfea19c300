export { CreditScreen } from './components/CreditScreen';
export { SettingsScreen } from './components/SettingsScreen';
