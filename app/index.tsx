export { LastUsedCalculator as default } from '@/features/calculator/CalculatorScreen';
