export { ComplexDetailsScreen } from './components/ComplexDetailsScreen';
export { CourtsAdminScreen } from './components/CourtsAdminScreen';
export { HoursScreen } from './components/HoursScreen';
export { KiosksAdminScreen } from './components/KiosksAdminScreen';
export { PricesScreen } from './components/PricesScreen';
export { RulesScreen } from './components/RulesScreen';
