export { ChatScreen as default } from '@/assistant';
