export { ChatScreen } from './components/ChatScreen';
export { FactsScreen } from './components/FactsScreen';
