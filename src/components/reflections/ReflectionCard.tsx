import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getReflectionText, type Reflection } from '@/domain/reflection';
import { useFormat } from '@/hooks/useFormat';
import { useSnackbar } from '@/hooks/useSnackbar';
import { getReflectionCredit, getReflectionSource } from '@/i18n/labels';
import { useServices } from '@/state/services';
import { REFLECTION_ICONS } from '@/theme/icons';

export function ReflectionCard({ title, reflection }: { title: string; reflection: Reflection }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showSnackbar = useSnackbar();
  const text = getReflectionText(reflection, useFormat().language);
  const source = getReflectionSource(t, reflection);
  const credit = getReflectionCredit(t, reflection);
  const { tone } = REFLECTION_ICONS[reflection.type];

  function shareReflection(): void {
    sharing
      .shareText([text, '', source, credit].join('\n').trim())
      .catch(() => showSnackbar(t('reflections.shareFailed')));
  }

  return (
    <Card style={styles.card}>
      <Row justify="space-between" wraps>
        <Text role="heading" variant="overline" color="secondary">
          {title}
        </Text>
        <Badge label={t(`reflections.types.${reflection.type}`)} tone={tone} />
      </Row>
      {reflection.textArabic !== undefined && (
        <Text variant="arabic" align="center" accessibilityLanguage="ar">
          {reflection.textArabic}
        </Text>
      )}
      <Row>
        <Column flex={1}>
          <Divider />
        </Column>
        <Icon name="brightness-low" color={tone} size={18} />
        <Column flex={1}>
          <Divider />
        </Column>
      </Row>
      <Text variant="passage" align="center">
        {text}
      </Text>
      <Column gap={2}>
        <Text variant="bodyStrong" color="accent" align="center">
          {source}
        </Text>
        {credit !== undefined && (
          <Text variant="caption" color="secondary" align="center">
            {credit}
          </Text>
        )}
      </Column>
      <Button icon="share" label={t('common.share')} onPress={shareReflection} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 14, padding: 20 } });
