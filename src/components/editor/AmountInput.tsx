import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Column, Row } from '@/components/ui/Flex';
import { ErrorMessage } from '@/components/ui/Message';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { getCurrencyPrefix, getFractionDigits, type CurrencyCode } from '@/domain/currency';
import { parseRecordAmount } from '@/domain/money';
import { formatMoney, formatMoneyNumber } from '@/domain/numberFormat';
import { AMOUNT_MASK, useFormat } from '@/hooks/useFormat';
import { useMeasuredWidth } from '@/hooks/useLayout';
import type { RecordForm } from '@/hooks/useRecordEditor';
import { useShake } from '@/hooks/useShake';
import { getAmountErrorMessage } from '@/i18n/labels';
import { getFittingFontSize, TEXT_VARIANTS } from '@/theme/typography';

const PLACEHOLDER = '0';
const MIN_FONT_SIZE = 14;
/** Extra input width, so that a new digit does not scroll the text before the layout has grown. */
const CARET_CLEARANCE = 44;

export function AmountInput({ form, currency }: { form: RecordForm; currency: CurrencyCode }): ReactNode {
  const { t } = useTranslation();
  const { language, amountsHidden } = useFormat();
  const { field, fieldState } = useController({ control: form.control, name: 'amount' });
  const { shakeStyle, startShake } = useShake();
  const [width, measureWidth] = useMeasuredWidth();
  const isMasked = amountsHidden && field.value !== '' && !fieldState.isDirty;
  const [isFocused, setIsFocused] = useState(!isMasked);

  const amount = parseRecordAmount(field.value, language, currency);
  const formattedText = amount.ok ? formatMoneyNumber(amount.value, currency, language) : field.value;
  const unfocusedText = isMasked ? AMOUNT_MASK : formattedText;
  const text = isFocused ? field.value : unfocusedText;
  const prefix = getCurrencyPrefix(currency).trim();
  const fontSize = Math.min(
    TEXT_VARIANTS.hero.fontSize,
    Math.max(MIN_FONT_SIZE, getFittingFontSize(prefix + text, width || Infinity)),
  );

  function handleBlur(): void {
    setIsFocused(false);
    if (!amount.ok && field.value !== '') startShake();
  }

  return (
    <Animated.View onLayout={measureWidth} style={[styles.container, shakeStyle]}>
      <Row gap={6} justify="center">
        <Text
          variant="title"
          color="secondary"
          allowFontScaling={false}
          style={[
            styles.prefix,
            { fontSize: Math.max(MIN_FONT_SIZE, fontSize / 2), paddingTop: fontSize / 3 },
          ]}
        >
          {prefix}
        </Text>
        <View style={styles.inputFrame}>
          {/* This invisible copy gives the input the width of its text, which keeps the prefix beside it. */}
          <Text
            aria-hidden
            variant="hero"
            allowFontScaling={false}
            numberOfLines={1}
            style={{ fontSize, opacity: 0 }}
          >
            {text || PLACEHOLDER}
          </Text>
          <View style={StyleSheet.absoluteFill}>
            <TextInput
              aria-label={t('common.amount')}
              autoFocus={isFocused}
              inputMode="decimal"
              allowFontScaling={false}
              placeholder={PLACEHOLDER}
              value={text}
              onChangeText={field.onChange}
              onFocus={() => setIsFocused(true)}
              onBlur={handleBlur}
              style={[styles.input, { fontSize }]}
            />
          </View>
        </View>
      </Row>
      <Column align="center" style={styles.message}>
        {amount.ok && isFocused && (
          <Text variant="label" color="secondary">
            {formatMoney(amount.value, currency, language)}
          </Text>
        )}
        {!amount.ok && fieldState.invalid && (
          <ErrorMessage text={getAmountErrorMessage(t, amount.error, getFractionDigits(currency))} />
        )}
      </Column>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  prefix: { flexShrink: 0 },
  inputFrame: { flexShrink: 1, paddingRight: CARET_CLEARANCE, marginRight: -CARET_CLEARANCE },
  input: { fontFamily: TEXT_VARIANTS.hero.fontFamily },
  message: { minHeight: TEXT_VARIANTS.label.lineHeight },
});
