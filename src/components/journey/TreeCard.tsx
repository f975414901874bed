import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/hooks/useLayout';
import { useCurrentDate } from '@/state/currentDateStore';

import { Landscape } from './Landscape';
import { loadMonthTree } from './trees';

/** Above this font scale the text needs the card's full width, and the tree moves below it. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

export function TreeCard({ hasRecords }: { hasRecords: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const isNarrow = useIsNarrow();
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  const tree = loadMonthTree(currentDate);

  return (
    <Card style={styles.card}>
      <Landscape />
      <Column gap={2} style={!isStacked && styles.textBesideTree}>
        <Text variant="overline" color="secondary">
          {t('journey.monthTree', { month: formatDate(currentDate, 'month') })}
        </Text>
        <Text variant={isNarrow ? 'heading' : 'subtitle'}>{t(`trees.${tree.name}`)}</Text>
        <Text variant="caption" color="secondary">
          {hasRecords ? t('journey.tagline') : t('journey.firstSeed')}
        </Text>
      </Column>
      <Row style={styles.aboveTree}>
        <Button
          isSmall
          icon="calculate"
          label={t('calculators.title')}
          onPress={() => navigation.navigate('CalculatorHub')}
        />
      </Row>
      <View aria-hidden style={isStacked ? styles.treeBelowText : styles.treeBesideText}>
        <tree.Image width="100%" height="100%" preserveAspectRatio="xMidYMax meet" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 200, justifyContent: 'space-between', overflow: 'hidden' },
  textBesideTree: { width: '50%' },
  treeBesideText: { position: 'absolute', top: 8, right: 0, bottom: 4, width: '52%' },
  aboveTree: { zIndex: 1 },
  treeBelowText: { height: 160 },
});
