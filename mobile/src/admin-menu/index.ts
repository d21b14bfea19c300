export { AdminMenuScreen } from './AdminMenuScreen';
export { SIDE_MENU_WIDTH, isInMenu } from './menu';
export { SideMenu } from './SideMenu';
