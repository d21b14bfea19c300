export { type Notice, notify, notifyPlayers, notifyStaff } from './notify';
export { notificationsFeature } from './routes';
export { sendMailNow } from './send-mail';
export { dismissUnsentMail, listUnsentMail, retryUnsentMail } from './unsent';
