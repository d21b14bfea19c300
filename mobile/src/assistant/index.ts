export { ChatScreen } from './components/ChatScreen';
