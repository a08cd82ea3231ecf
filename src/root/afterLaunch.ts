// All that the first screen doesn't need, as one lazily loaded part. Were each screen a part of its
// own, the web build would move what they share to a chunk that loads at launch.
export { SharedDealScreen } from '@/features/calculator/SharedDealScreen';
export { CompareScreen } from '@/features/compare/CompareScreen';
export { LeaseOrBuyScreen } from '@/features/compare/LeaseOrBuyScreen';
export { PaywallScreen } from '@/features/plus/PaywallScreen';
export { ScenarioScreen } from '@/features/scenarios/detail/ScenarioScreen';
export { ScenarioListScreen } from '@/features/scenarios/list/ScenarioListScreen';
export { AboutScreen } from '@/features/settings/AboutScreen';
export { PrivacyScreen, TermsScreen } from '@/features/settings/LegalScreens';
export { CurrencyScreen, RegionScreen } from '@/features/settings/PickerScreens';
export { SettingsScreen } from '@/features/settings/SettingsScreen';
export { SignInScreen } from '@/features/settings/sync/SignInScreen';
export * from '@/features/tools/screens';
export { createHttpSyncService } from '@/shared/lib/sync/httpSyncService';

export { startBackgroundWork } from './backgroundWork';
export { NotFoundScreen } from './NotFoundScreen';
