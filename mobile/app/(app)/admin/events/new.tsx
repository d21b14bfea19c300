export { NewEventScreen as default } from '@/events';
