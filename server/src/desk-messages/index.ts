export { sendMessage } from './messages';
export { deskMessagesFeature } from './routes';
