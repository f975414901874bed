import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DestinationButtons } from '@/components/files/DestinationButtons';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { Notice } from '@/components/ui/Notice';
import { StackPage } from '@/components/ui/Page';
import { createCsvFile } from '@/documents/csvExport';
import { deliverFile, type Destination } from '@/documents/deliverFile';
import { useRecordCount } from '@/hooks/queries/records';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useUnsavedWork } from '@/hooks/useUnsavedWork';
import { requestCredential } from '@/state/lockStore';
import { useServices } from '@/state/services';

export function CsvExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const services = useServices();
  const recordCount = useRecordCount();
  const showSnackbar = useSnackbar();

  const exportAction = useAction(async (destination: Destination) => {
    if (!(await requestCredential())) return;
    const outcome = await deliverFile(
      services,
      await createCsvFile(services.database, language),
      destination,
    );
    if (outcome === 'saved') showSnackbar(t('csvExport.saved'));
  });
  useUnsavedWork(exportAction.isPending);

  if (!recordCount) {
    return (
      <StackPage title={t('csvExport.title')}>
        {recordCount === 0 ? (
          <EmptyState
            icon="table-view"
            title={t('records.emptyTitle')}
            message={t('csvExport.emptyMessage')}
          />
        ) : (
          <LoadingIndicator />
        )}
      </StackPage>
    );
  }

  return (
    <StackPage title={t('csvExport.title')} footer={<DestinationButtons action={exportAction} />}>
      <Hero
        icon="table-view"
        tone="accent"
        title={t('csvExport.heading')}
        message={t('csvExport.message', { count: recordCount })}
      />
      <Notice icon="no-encryption" tone="warning" text={t('common.notEncrypted')} />
      <Notice icon="save-alt" tone="accent" text={t('csvExport.notBackup')} />
    </StackPage>
  );
}
