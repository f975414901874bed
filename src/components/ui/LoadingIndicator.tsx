import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '@/theme/theme';

export function LoadingIndicator(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={useColors().accent} style={styles.indicator} />
  );
}

const styles = StyleSheet.create({ indicator: { padding: 32 } });
