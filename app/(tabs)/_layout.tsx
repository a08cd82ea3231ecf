export { TabsNavigator as default } from '@/root/navigators';
