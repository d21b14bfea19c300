export { notifyPlayers } from './announcements';
export { type Notice, notify, notifyStaff } from './notify';
export { notificationsFeature } from './routes';
export { sendMailNow } from './send-mail';
export { dismissUnsentMail, listUnsentMail, retryUnsentMail } from './unsent';
