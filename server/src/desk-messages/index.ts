export { deskMessagesFeature } from './routes';
