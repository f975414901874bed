import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupContents } from '@/backup/contents';
import { FileErrorNotice } from '@/components/files/FileErrorNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { DividedList } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { StackPage } from '@/components/ui/Page';
import { ValueRow } from '@/components/ui/ValueRow';
import { findDateRange } from '@/domain/dates';
import { useRecordCount } from '@/hooks/queries/records';
import { useFormat } from '@/hooks/useFormat';
import { useRestore } from '@/hooks/useRestore';

type RestorePreviewStepProps = { fileName: string; contents: BackupContents; onRestored: () => void };

export function RestorePreviewStep({ fileName, contents, onRestored }: RestorePreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatDate, formatRange } = useFormat();
  const navigation = useNavigation();
  const currentCount = useRecordCount();
  const restoreAction = useRestore(contents, onRestored);
  const dateRange = useMemo(() => findDateRange(contents.records), [contents]);

  const footer = (
    <>
      <FileErrorNotice error={restoreAction.error} />
      <Button
        label={t('restore.confirm', { count: contents.records.length })}
        isBusy={restoreAction.isPending}
        onPress={restoreAction.run}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        disabled={restoreAction.isPending}
        onPress={navigation.goBack}
      />
    </>
  );

  return (
    <StackPage title={t('restore.title')} footer={footer}>
      <Hero icon="verified-user" tone="success" title={t('restore.readyHeading')} message={fileName} />
      {currentCount !== undefined && (
        <Notice
          icon="warning"
          tone="danger"
          text={
            currentCount > 0
              ? t('restore.replaceWarning', { count: currentCount })
              : t('restore.settingsWarning')
          }
        />
      )}
      <Card title={t('restore.inBackup')}>
        <DividedList>
          <ValueRow label={t('tabs.Records')} value={formatNumber(contents.records.length)} />
          {dateRange && <ValueRow label={t('restore.dates')} value={formatRange(dateRange)} />}
          {contents.snapshots.length > 0 && (
            <ValueRow label={t('restore.calculations')} value={formatNumber(contents.snapshots.length)} />
          )}
          <ValueRow label={t('restore.madeOn')} value={formatDate(contents.exportedAt, 'dateTime')} />
        </DividedList>
      </Card>
      {currentCount !== undefined && (
        <Card title={t('restore.onPhone')}>
          <ValueRow label={t('tabs.Records')} value={formatNumber(currentCount)} />
        </Card>
      )}
    </StackPage>
  );
}
