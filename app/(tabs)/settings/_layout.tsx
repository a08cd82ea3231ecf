export { TabStack as default } from '@/root/navigators';

export const unstable_settings = { anchor: 'index' };
