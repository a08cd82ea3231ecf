// The parts of a deal's screen that run only when opened, as one lazily loaded module.
export { DealCharts } from './charts/DealCharts';
export { Affordability } from './desk/Affordability';
export { QuoteCheck } from './desk/QuoteCheck';
export { OtherTerms } from './results/OtherTerms';
export { DealSchedule } from './schedule/DealSchedule';
