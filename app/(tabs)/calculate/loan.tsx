export { LoanCalculatorScreen as default } from '@/features/calculator/CalculatorScreen';
