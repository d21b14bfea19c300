export { FriendsScreen as default } from '@/ranking';
