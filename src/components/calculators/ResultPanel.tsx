import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { FittedText } from '@/components/ui/FittedText';
import { Column, Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { ZakatResult } from '@/domain/zakat/result';
import type { ResultSummary } from '@/hooks/calculators/useResultSummary';
import { MAX_HEADER_FONT_SCALE } from '@/theme/typography';

import { Breakdown } from './Breakdown';

type ResultProps = { result: ZakatResult; summary: ResultSummary };

/** Below the nisab the bar fills towards it. Above it the bar is full, and a marker shows the nisab. */
function NisabBar({ result }: { result: ZakatResult }): ReactNode {
  const ratio = Number(result.base) / Number(result.nisab);
  return (
    <ProgressBar
      fraction={ratio}
      tone={result.due ? 'success' : 'accent'}
      markerFraction={ratio >= 1 ? 1 / ratio : undefined}
    />
  );
}

export function ResultPanel({ result, summary }: ResultProps): ReactNode {
  const { t } = useTranslation();
  const { amountText, badge, explanation, rows } = summary;
  return (
    <Column testID="zakat-result" gap={6}>
      <Row justify="space-between" wraps>
        <Text role="heading" variant="overline" color="secondary">
          {t('calculators.zakatToPay')}
        </Text>
        {badge && <Badge {...badge} />}
      </Row>
      {amountText !== undefined && (
        <FittedText variant="display" color={result.due ? 'success' : 'primary'}>
          {amountText}
        </FittedText>
      )}
      {rows.length > 0 && result.nisab !== '0' && <NisabBar result={result} />}
      {explanation !== undefined && <Text>{explanation}</Text>}
      {rows.length > 0 && <Breakdown rows={rows} />}
    </Column>
  );
}

/** The one-line form of ResultPanel, for a short screen or an open keyboard. An explanation replaces `action`. */
export function ResultLine({ result, summary, action }: ResultProps & { action: ReactNode }): ReactNode {
  const { amountText, badge, explanation } = summary;
  return (
    <Row testID="zakat-result-line">
      {badge && (
        <Column flex={explanation === undefined ? 2 : 1} gap={0}>
          <Text variant="label" color={badge.tone} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {badge.label}
          </Text>
          {amountText !== undefined && (
            <FittedText variant="heading" color={result.due ? 'success' : 'primary'}>
              {amountText}
            </FittedText>
          )}
        </Column>
      )}
      <Column flex={2}>
        {explanation === undefined ? (
          action
        ) : (
          <Text variant="caption" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {explanation}
          </Text>
        )}
      </Column>
    </Row>
  );
}
