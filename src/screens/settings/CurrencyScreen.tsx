import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/List';
import { ListPage } from '@/components/ui/ListPage';
import { Hint } from '@/components/ui/Message';
import { RadioRow } from '@/components/ui/RadioList';
import { SearchField } from '@/components/ui/SearchField';
import { CURRENCY_SYMBOLS, getCurrencyName, searchCurrencies, type CurrencyCode } from '@/domain/currency';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import type { StackScreenProps } from '@/routes';
import { useSettingsStore } from '@/state/settingsStore';

export function CurrencyScreen({ navigation }: StackScreenProps<'Currency'>): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const selectedCurrency = useSettingsStore((settings) => settings.currency);
  const updateSettings = useUpdateSettings();
  const [query, setQuery] = useState('');

  const selectAction = useAction(async (currency: CurrencyCode) => {
    if (await updateSettings({ currency })) navigation.goBack();
  });

  return (
    <ListPage
      title={t('settings.currency')}
      toolbar={
        <>
          <SearchField label={t('settings.searchCurrency')} onSearch={setQuery} />
          <Hint icon="info-outline" text={t('settings.currencyHint')} />
        </>
      }
      listKey={query}
      items={searchCurrencies(query)}
      emptyState={
        <EmptyState
          icon="search-off"
          title={t('settings.noCurrencyTitle')}
          message={t('settings.noCurrencyMessage')}
        />
      }
      renderItem={(currency) => (
        <ListGroup>
          <RadioRow
            title={currency}
            subtitle={getCurrencyName(currency, language)}
            value={CURRENCY_SYMBOLS[currency]}
            isSelected={currency === selectedCurrency}
            onPress={() => selectAction.run(currency)}
          />
        </ListGroup>
      )}
    />
  );
}
