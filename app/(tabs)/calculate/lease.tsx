export { LeaseCalculatorScreen as default } from '@/features/calculator/CalculatorScreen';
