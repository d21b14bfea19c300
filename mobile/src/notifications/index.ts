export { InboxButton } from './components/InboxButton';
export { InboxScreen } from './components/InboxScreen';
export { NotificationSettings } from './components/NotificationSettings';
export { PushPermissionBanner } from './components/PushPermissionBanner';
export { pushService } from './push-service';
export { useNotificationDelivery } from './useNotificationDelivery';
