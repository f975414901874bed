import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/List';
import { useAction } from '@/hooks/useAction';
import { useSnackbar } from '@/hooks/useSnackbar';
import { APP_VERSION, getSupportEmail } from '@/platform/appInfo';
import { useServices } from '@/state/services';

export function ContactRow(): ReactNode {
  const { t } = useTranslation();
  const { mailComposer } = useServices();
  const showSnackbar = useSnackbar();

  const contactAction = useAction(
    async () => {
      const supportEmail = getSupportEmail();
      const outcome = await mailComposer.composeMail({
        recipients: supportEmail ? [supportEmail] : [],
        subject: t('contact.subject', { version: APP_VERSION }),
      });
      if (outcome === 'unavailable') showSnackbar(t('contact.noAccount'));
    },
    () => showSnackbar(t('contact.failed')),
  );

  return <ListRow icon="mail" title={t('contact.title')} onPress={contactAction.run} />;
}
