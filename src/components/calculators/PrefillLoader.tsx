import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/List';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { Notice } from '@/components/ui/Notice';
import { StackPage } from '@/components/ui/Page';
import type { ZakatType } from '@/domain/record';
import type { InputsByType } from '@/domain/zakat/snapshot';
import { useZakatBalances } from '@/hooks/queries/snapshots';
import { useFormat } from '@/hooks/useFormat';
import { useSettingsStore } from '@/state/settingsStore';

export type PrefillProps<Type extends ZakatType> = {
  prefill?: InputsByType[Type];
  prefillNotice?: ReactNode;
};

type PrefillLoaderProps<Type extends ZakatType> = { type: Type; Form: ComponentType<PrefillProps<Type>> };

/** Renders `Form` with the inputs of the last calculation of `type`. While amounts are hidden, it waits for a tap. */
export function PrefillLoader<Type extends ZakatType>({ type, Form }: PrefillLoaderProps<Type>): ReactNode {
  const { t } = useTranslation();
  const { amountsHidden, formatDate } = useFormat();
  const currency = useSettingsStore((settings) => settings.currency);
  const balances = useZakatBalances();
  const [isRevealed, setIsRevealed] = useState(!amountsHidden);

  if (!balances) {
    return (
      <StackPage title={t('calculators.title')}>
        <LoadingIndicator />
      </StackPage>
    );
  }

  const snapshot = balances
    .map((balance) => balance.snapshot)
    .find((candidate) => candidate.type === type && candidate.currency === currency);
  if (!snapshot) return <Form />;

  const date = formatDate(snapshot.date, 'long');
  if (!isRevealed) {
    const revealButton = (
      <ListGroup>
        <ListRow
          icon="visibility"
          tone="accent"
          title={t('calculators.revealPrefill', { date })}
          onPress={() => setIsRevealed(true)}
        />
      </ListGroup>
    );
    return <Form prefillNotice={revealButton} />;
  }

  const notice = <Notice icon="history" tone="accent" text={t('calculators.prefilled', { date })} />;
  return <Form key="prefilled" prefill={snapshot.inputs as InputsByType[Type]} prefillNotice={notice} />;
}
