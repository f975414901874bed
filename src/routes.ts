import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ZakatType } from '@/domain/record';
import type { ReflectionType } from '@/domain/reflection';
import type { CredentialType } from '@/domain/settings';

export type TabParamList = {
  Journey: undefined;
  Records: undefined;
  Reflections: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  CalculatorHub: undefined;
  MaalCalculator: { prefillsHoldings: boolean } | undefined;
  FitrCalculator: undefined;
  AgriculturalCalculator: undefined;
  BusinessCalculator: undefined;
  IncomeCalculator: undefined;
  ZakatYear: undefined;
  Insights: undefined;
  ReflectionList: { type: ReflectionType };
  Reflection: { id: number };
  Currency: undefined;
  LockSettings: undefined;
  LockSetup: { credentialType: CredentialType; usesBiometrics: boolean };
  Backup: undefined;
  Restore: undefined;
  CsvExport: undefined;
  CsvImport: undefined;
  Reset: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export const CALCULATOR_ROUTES = {
  maal: 'MaalCalculator',
  fitr: 'FitrCalculator',
  agricultural: 'AgriculturalCalculator',
  business: 'BusinessCalculator',
  income: 'IncomeCalculator',
} as const satisfies Record<ZakatType, keyof StackParamList>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation types useNavigation by declaration merging.
    interface RootParamList extends StackParamList {}
  }
}
