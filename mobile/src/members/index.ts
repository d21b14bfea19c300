export { ImportScreen } from './components/ImportScreen';
export { MemberScreen } from './components/MemberScreen';
export { MembersScreen } from './components/MembersScreen';
