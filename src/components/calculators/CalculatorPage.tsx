import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { openRecordEditor } from '@/components/editor/RecordEditor';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { StackPage } from '@/components/ui/Page';
import { createPaymentPrefill } from '@/domain/zakat/balance';
import type { Calculation } from '@/domain/zakat/snapshot';
import type { NumberFieldState } from '@/hooks/calculators/useNumberField';
import { useResultSummary } from '@/hooks/calculators/useResultSummary';
import { useSaveCalculation } from '@/hooks/calculators/useSaveCalculation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShort } from '@/hooks/useLayout';
import { useDiscardGuard } from '@/hooks/useUnsavedWork';

import { GuideButton } from './GuideSheet';
import { ResultLine, ResultPanel } from './ResultPanel';

type CalculatorPageProps = {
  calculation: Calculation;
  /** The inputs behind `calculation`. An error in any of them withholds the verdict. */
  fields: NumberFieldState[];
  children: ReactNode;
};

/** The frame of every calculator: its form, its result and its save flow. */
export function CalculatorPage({ calculation, fields, children }: CalculatorPageProps): ReactNode {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isCompact = useIsShort() || isKeyboardVisible;
  const hasFieldError = fields.some((field) => field.error !== undefined);
  const summary = useResultSummary(calculation, hasFieldError);
  const saveAction = useSaveCalculation(calculation, (balance) =>
    openRecordEditor({
      prefill: { ...createPaymentPrefill(balance), description: summary.owedQuantity ?? '' },
      pendingSnapshot: balance.snapshot,
    }),
  );
  useDiscardGuard(fields.some((field) => field.isDirty));
  useAnnouncement(summary.badge?.label);

  const resultPanel = <ResultPanel result={calculation.result} summary={summary} />;
  const payNowButton = (
    <Button
      isSmall={isCompact}
      label={t('calculators.saveAsRecord')}
      disabled={!summary.canPayNow}
      onPress={() => saveAction.run('payNow')}
    />
  );
  const payLaterButton = summary.canPayLater && (
    <Button
      variant="secondary"
      label={t('calculators.payLater')}
      onPress={() => saveAction.run('payLater')}
    />
  );

  const footer = (
    <>
      {!isCompact && resultPanel}
      {saveAction.error && <ErrorNotice text={t('common.saveFailed')} />}
      {isCompact ? (
        <ResultLine result={calculation.result} summary={summary} action={payNowButton} />
      ) : (
        <ButtonRow>
          {payLaterButton}
          {payNowButton}
        </ButtonRow>
      )}
    </>
  );

  return (
    <StackPage
      title={t(`zakatTypes.${calculation.type}.title`)}
      actions={<GuideButton type={calculation.type} />}
      footer={footer}
      hasFooterPanel
    >
      {children}
      {isCompact && (
        <Card>
          {resultPanel}
          {payLaterButton}
        </Card>
      )}
    </StackPage>
  );
}
