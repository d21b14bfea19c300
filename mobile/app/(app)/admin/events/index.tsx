export { ManageEventsScreen as default } from '@/events';
