import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useBottomMargin } from '@/hooks/useLayout';
import { closeDialog, type DialogContent } from '@/state/dialogStore';
import { GAP, RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Hero } from './Hero';
import { Overlay } from './Overlay';

/** Show a dialog with showDialog or requestConfirmation. */
export function Dialog({
  confirmLabel,
  cancelLabel,
  alternativeLabel,
  ...heroProps
}: DialogContent): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginBottom = useBottomMargin();
  return (
    <Overlay
      label={heroProps.title}
      position="center"
      panelStyle={[styles.dialog, { marginBottom }]}
      onDismiss={() => closeDialog('cancel')}
    >
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Hero {...heroProps} />
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => closeDialog('cancel')}
          />
          <Button
            variant={heroProps.tone === 'danger' ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => closeDialog('confirm')}
          />
        </ButtonRow>
        {alternativeLabel !== undefined && (
          <Button variant="link" label={alternativeLabel} onPress={() => closeDialog('alternative')} />
        )}
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  dialog: {
    marginHorizontal: 24,
    borderRadius: RADII.sheet - 4,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheetBackground,
  },
  content: { gap: GAP, padding: 20 },
}));
