import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GuideButton } from '@/components/calculators/GuideSheet';
import { Badge } from '@/components/ui/Badge';
import { PressableCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup, ListRow } from '@/components/ui/List';
import { StackPage } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { formatPercentage } from '@/domain/numberFormat';
import { HARVEST_ZAKAT_RATES } from '@/domain/zakat/agricultural';
import { RICE_KG_PER_PERSON } from '@/domain/zakat/fitr';
import { WEALTH_ZAKAT_RATE } from '@/domain/zakat/nisab';
import { useFormat } from '@/hooks/useFormat';
import { CALCULATOR_ROUTES, type StackScreenProps } from '@/routes';
import { ZAKAT_TYPE_ICONS } from '@/theme/icons';

const CARD_TYPES = ['maal', 'fitr', 'agricultural', 'business'] as const;

export function CalculatorHubScreen({ navigation }: StackScreenProps<'CalculatorHub'>): ReactNode {
  const { t } = useTranslation();
  const { language, formatNumber } = useFormat();

  const yearlyRate = t('calculators.hub.yearlyRate', { rate: formatPercentage(WEALTH_ZAKAT_RATE, language) });
  const rateLabels = {
    maal: yearlyRate,
    business: yearlyRate,
    fitr: t('calculators.hub.fitrRate', { quantity: formatNumber(RICE_KG_PER_PERSON) }),
    agricultural: t('calculators.hub.harvestRates', {
      irrigated: formatPercentage(HARVEST_ZAKAT_RATES.irrigated, language),
      rain: formatPercentage(HARVEST_ZAKAT_RATES.rain, language),
    }),
  };

  return (
    <StackPage title={t('calculators.title')} actions={<GuideButton type="maal" />}>
      <Text color="secondary">{t('calculators.hub.prompt')}</Text>
      <Grid>
        {CARD_TYPES.map((type) => (
          <PressableCard
            key={type}
            onPress={() => navigation.navigate(CALCULATOR_ROUTES[type])}
            style={styles.card}
          >
            <IconTile {...ZAKAT_TYPE_ICONS[type]} size={48} />
            <Column gap={2} style={styles.cardText}>
              <Text variant="itemStrong">{t(`zakatTypes.${type}.name`)}</Text>
              <Text variant="caption" color="secondary">
                {t(`zakatTypes.${type}.summary`)}
              </Text>
            </Column>
            <Badge label={rateLabels[type]} tone={ZAKAT_TYPE_ICONS[type].tone} />
          </PressableCard>
        ))}
      </Grid>
      <ListGroup title={t('calculators.hub.more')}>
        <ListRow
          {...ZAKAT_TYPE_ICONS.income}
          title={t('zakatTypes.income.title')}
          subtitle={t('zakatTypes.income.summary')}
          onPress={() => navigation.navigate(CALCULATOR_ROUTES.income)}
        />
      </ListGroup>
      <ListGroup title={t('calculators.hub.yourZakat')}>
        <ListRow
          icon="event-repeat"
          tone="zakat"
          title={t('zakatYear.title')}
          subtitle={t('zakatYear.summary')}
          onPress={() => navigation.navigate('ZakatYear')}
        />
      </ListGroup>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'flex-start', gap: 12 },
  cardText: { flexGrow: 1, alignSelf: 'stretch' },
});
