export { type Notice, notify } from './notify';
export { notificationsFeature } from './routes';
