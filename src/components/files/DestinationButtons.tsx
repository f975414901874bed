import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { Destination } from '@/documents/deliverFile';
import type { Action } from '@/hooks/useAction';

import { FileErrorNotice } from './FileErrorNotice';

/** The two ways in which a file leaves the app. */
export function DestinationButtons({ action }: { action: Action<Destination> }): ReactNode {
  const { t } = useTranslation();
  const [lastDestination, setLastDestination] = useState<Destination>();
  const pendingDestination = action.isPending ? lastDestination : undefined;

  function selectDestination(destination: Destination): void {
    setLastDestination(destination);
    action.run(destination);
  }

  return (
    <>
      <FileErrorNotice error={action.error} />
      <Button
        icon="share"
        label={t('common.share')}
        isBusy={pendingDestination === 'shareSheet'}
        onPress={() => selectDestination('shareSheet')}
      />
      <Button
        variant="secondary"
        icon="save-alt"
        label={t('common.saveToDevice')}
        isBusy={pendingDestination === 'device'}
        onPress={() => selectDestination('device')}
      />
    </>
  );
}
