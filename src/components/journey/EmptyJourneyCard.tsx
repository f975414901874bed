import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openRecordEditor } from '@/components/editor/RecordEditor';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Headline } from '@/components/ui/Hero';

export function EmptyJourneyCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Headline title={t('records.emptyTitle')} message={t('journey.emptyMessage')} />
      <Column gap={2}>
        <Button icon="add" label={t('records.addFirst')} onPress={() => openRecordEditor({})} />
        <Button
          variant="link"
          label={t('journey.restoreBackup')}
          onPress={() => navigation.navigate('Restore')}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 4 } });
