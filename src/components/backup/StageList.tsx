import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { EXPORT_STAGES, type ExportStage } from '@/backup/exportBackup';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/theme/theme';

export function StageList({ currentStage }: { currentStage: ExportStage }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const currentIndex = EXPORT_STAGES.indexOf(currentStage);
  useAnnouncement(t(`backup.stages.${currentStage}`));

  return (
    <Card>
      {EXPORT_STAGES.map((stage, index) => (
        <Row key={stage}>
          {index < currentIndex && <Icon name="check-circle" color="success" />}
          {index === currentIndex && (
            <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
          )}
          {index > currentIndex && <Icon name="radio-button-unchecked" color="secondary" />}
          <Text variant="item" color={index === currentIndex ? 'primary' : 'secondary'}>
            {t(`backup.stages.${stage}`)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ spinner: { width: 22, height: 22 } });
