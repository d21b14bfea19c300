export { MessageSheet } from './components/MessageSheet';
export { MessagesScreen } from './components/MessagesScreen';
export { useWaitingMessageCount } from './hooks';
