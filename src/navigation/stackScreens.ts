/* eslint-disable @typescript-eslint/no-require-imports -- require() defers a screen's code until its first visit. */
import type { ComponentType } from 'react';

import type { StackParamList } from '@/routes';

export type PushedScreenName = Exclude<keyof StackParamList, 'Tabs'>;

export const SCREEN_LOADERS: Record<PushedScreenName, () => ComponentType> = {
  CalculatorHub: () => require('@/screens/calculators/CalculatorHubScreen').CalculatorHubScreen,
  MaalCalculator: () => require('@/screens/calculators/MaalScreen').MaalScreen,
  FitrCalculator: () => require('@/screens/calculators/FitrScreen').FitrScreen,
  AgriculturalCalculator: () => require('@/screens/calculators/AgriculturalScreen').AgriculturalScreen,
  BusinessCalculator: () => require('@/screens/calculators/BusinessScreen').BusinessScreen,
  IncomeCalculator: () => require('@/screens/calculators/IncomeScreen').IncomeScreen,
  ZakatYear: () => require('@/screens/zakatYear/ZakatYearScreen').ZakatYearScreen,
  Insights: () => require('@/screens/insights/InsightsScreen').InsightsScreen,
  ReflectionList: () => require('@/screens/reflections/ReflectionListScreen').ReflectionListScreen,
  Reflection: () => require('@/screens/reflections/ReflectionScreen').ReflectionScreen,
  Currency: () => require('@/screens/settings/CurrencyScreen').CurrencyScreen,
  LockSettings: () => require('@/screens/lock/LockSettingsScreen').LockSettingsScreen,
  LockSetup: () => require('@/screens/lock/LockSetupScreen').LockSetupScreen,
  Backup: () => require('@/screens/backup/BackupScreen').BackupScreen,
  Restore: () => require('@/screens/backup/RestoreScreen').RestoreScreen,
  CsvExport: () => require('@/screens/csv/CsvExportScreen').CsvExportScreen,
  CsvImport: () => require('@/screens/csv/CsvImportScreen').CsvImportScreen,
  Reset: () => require('@/screens/settings/ResetScreen').ResetScreen,
  About: () => require('@/screens/settings/AboutScreen').AboutScreen,
};
