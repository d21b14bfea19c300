export { MessagesScreen as default } from '@/desk-messages';
