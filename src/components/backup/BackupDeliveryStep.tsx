import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupFile } from '@/backup/exportBackup';
import { DestinationButtons } from '@/components/files/DestinationButtons';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { StackPage } from '@/components/ui/Page';
import { ValueRow } from '@/components/ui/ValueRow';
import { deliverFile, type Destination } from '@/documents/deliverFile';
import { useAction } from '@/hooks/useAction';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormat } from '@/hooks/useFormat';
import { useDiscardGuard } from '@/hooks/useUnsavedWork';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { playHaptic } from '@/platform/haptics';
import { requestConfirmation } from '@/state/dialogStore';
import { useServices } from '@/state/services';

export function BackupDeliveryStep({ file }: { file: BackupFile }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatDate } = useFormat();
  const navigation = useNavigation();
  const services = useServices();
  const updateSettings = useUpdateSettings();
  const [isSaved, setIsSaved] = useState(false);
  const heading = isSaved ? t('backup.savedHeading') : t('backup.readyHeading');
  useDiscardGuard(!isSaved, t('backup.unsavedWarning'));
  useAnnouncement(heading);

  function confirmSaved(): Promise<boolean> {
    return requestConfirmation({
      icon: 'help-outline',
      tone: 'accent',
      title: t('backup.confirmTitle'),
      message: t('backup.confirmMessage'),
      confirmLabel: t('backup.confirmYes'),
      cancelLabel: t('backup.confirmNo'),
    });
  }

  const deliverAction = useAction(async (destination: Destination) => {
    const outcome = await deliverFile(services, file, destination);
    if (outcome === 'cancelled' || (outcome === 'unknown' && !(await confirmSaved()))) return;
    await updateSettings({ lastBackupAt: file.exportedAt });
    playHaptic('success');
    setIsSaved(true);
  });

  const footer = isSaved ? (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  ) : (
    <DestinationButtons action={deliverAction} />
  );

  return (
    <StackPage title={t('backup.title')} footer={footer}>
      <Hero
        icon={isSaved ? 'verified-user' : 'folder-zip'}
        tone={isSaved ? 'success' : 'accent'}
        title={heading}
        message={file.name}
      />
      <Card title={t('restore.inBackup')}>
        <ValueRow label={t('tabs.Records')} value={formatNumber(file.recordCount)} />
        <Divider />
        <ValueRow label={t('restore.madeOn')} value={formatDate(file.exportedAt, 'dateTime')} />
      </Card>
      <Notice icon="cloud-upload" tone="accent" text={t('backup.storageAdvice')} />
    </StackPage>
  );
}
