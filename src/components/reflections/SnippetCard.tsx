import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { PressableCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { extractSnippet, getReflectionText, type Reflection } from '@/domain/reflection';
import { useFormat } from '@/hooks/useFormat';
import { getReflectionSource } from '@/i18n/labels';
import { REFLECTION_ICONS } from '@/theme/icons';

type SnippetCardProps = { title: string; reflection: Reflection; onPress: () => void };

export function SnippetCard({ title, reflection, onPress }: SnippetCardProps): ReactNode {
  const { t } = useTranslation();
  const text = getReflectionText(reflection, useFormat().language);
  const snippet = extractSnippet(text);
  return (
    <PressableCard onPress={onPress} style={styles.card}>
      <Row justify="space-between" wraps>
        <Text variant="overline" color="secondary">
          {title}
        </Text>
        <Badge label={getReflectionSource(t, reflection)} tone={REFLECTION_ICONS[reflection.type].tone} />
      </Row>
      <Text>{snippet}</Text>
      {snippet !== text && (
        <Text variant="label" color="accent">
          {t('reflections.readMore')}
        </Text>
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 6 } });
