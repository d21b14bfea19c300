export { FactSheet } from './components/FactSheet';
export { FactsScreen } from './components/FactsScreen';
export { PasteFactsScreen } from './components/PasteFactsScreen';
export { useAddFact, useFacts } from './hooks';
