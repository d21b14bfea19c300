export { CreditHistory } from './components/CreditHistory';
export { MemberScreen } from './components/MemberScreen';
export { MembersScreen } from './components/MembersScreen';
