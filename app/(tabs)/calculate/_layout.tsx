export { CalculateStack as default } from '@/root/navigators';
