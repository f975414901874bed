import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { countDaysBetween } from '@/domain/dates';
import { getHaulDate, getNextHaulYear } from '@/domain/haul';
import { formatHijriDate, toHijriDate } from '@/domain/hijri';
import { useFormat } from '@/hooks/useFormat';
import { useCurrentDate } from '@/state/currentDateStore';
import { useSettingsStore } from '@/state/settingsStore';
import { openSheet } from '@/state/sheetStore';

import { CountdownRing } from './CountdownRing';
import { HaulSheet } from './HaulSheet';

/** With less width than this at the default font size, the dates move below the ring. */
const MIN_DATES_WIDTH = 112;

function openHaulSheet(): void {
  openSheet(<HaulSheet />);
}

export function HaulCard(): ReactNode {
  const { t } = useTranslation();
  const { language, formatDate } = useFormat();
  const { haul, hijriDayOffset } = useSettingsStore();
  const { fontScale } = useWindowDimensions();
  const currentDate = useCurrentDate();

  if (!haul) {
    return (
      <Card>
        <Hero
          icon="event-repeat"
          tone="zakat"
          title={t('haul.unsetTitle')}
          message={t('haul.unsetMessage')}
        />
        <Button label={t('haul.set')} onPress={openHaulSheet} />
      </Card>
    );
  }

  const haulYear = getNextHaulYear(haul, currentDate, hijriDayOffset);
  const haulDate = getHaulDate(haul, haulYear, hijriDayOffset);
  const totalDays = countDaysBetween(getHaulDate(haul, haulYear - 1, hijriDayOffset), haulDate);
  return (
    <Card>
      <Row gap={18} wraps>
        <CountdownRing remainingDays={countDaysBetween(currentDate, haulDate)} totalDays={totalDays} />
        <Column
          gap={0}
          align="flex-start"
          style={{ flexGrow: 1, flexBasis: MIN_DATES_WIDTH * fontScale, paddingTop: 10 }}
        >
          <Text role="heading" variant="overline" color="secondary">
            {t('haul.next')}
          </Text>
          <Text variant="heading">{formatHijriDate(toHijriDate(haulDate, hijriDayOffset), language)}</Text>
          <Text color="secondary">{formatDate(haulDate, 'long')}</Text>
          <Button variant="link" label={t('haul.change')} onPress={openHaulSheet} />
        </Column>
      </Row>
    </Card>
  );
}
