import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Column } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { duplicateRecord, type GivingRecord } from '@/domain/record';
import { useConfirmDelete } from '@/hooks/useConfirmDelete';
import { useRecordEditor, type EditorRequest } from '@/hooks/useRecordEditor';
import { useSheetDiscardGuard } from '@/hooks/useUnsavedWork';
import { useCurrentDate } from '@/state/currentDateStore';
import { closeSheet, openSheet } from '@/state/sheetStore';

import { AmountInput } from './AmountInput';
import { CategoryFields } from './CategoryFields';
import { DetailFields } from './DetailFields';
import { QuickAmounts } from './QuickAmounts';

export function openRecordEditor(request: EditorRequest): void {
  // The key gives "Give again" a new form when it replaces the open Editor.
  openSheet(<RecordEditor key={request.record?.id} {...request} />);
}

function RecordEditor(request: EditorRequest): ReactNode {
  const { t } = useTranslation();
  const { record, pendingSnapshot } = request;
  const { form, currency, maximumDate, saveAction } = useRecordEditor(request);
  const { isDirty, isValid } = form.formState;
  const currentDate = useCurrentDate();
  const confirmDelete = useConfirmDelete();
  const requestLeave = useSheetDiscardGuard(isDirty);

  function openDuplicate(source: GivingRecord): Promise<void> {
    return requestLeave(() => openRecordEditor({ prefill: duplicateRecord(source, currentDate) }));
  }

  async function deleteRecord(target: GivingRecord): Promise<void> {
    if (await confirmDelete(target)) closeSheet();
  }

  const footer = (
    <>
      {saveAction.error && <ErrorNotice text={t('common.saveFailed')} />}
      <ButtonRow>
        {record && (
          <Button
            variant="secondary"
            icon="replay"
            label={t('editor.giveAgain')}
            onPress={() => openDuplicate(record)}
          />
        )}
        <Button
          label={t('common.save')}
          disabled={!isValid}
          isBusy={saveAction.isPending}
          onPress={form.handleSubmit(saveAction.run)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet
      isFullHeight
      title={record ? t('editor.editTitle') : t('editor.newTitle')}
      actions={
        record && (
          <IconButton
            variant="plain"
            color="danger"
            icon="delete-outline"
            label={t('editor.delete')}
            onPress={() => deleteRecord(record)}
          />
        )
      }
      footer={footer}
      onClose={() => requestLeave(closeSheet)}
    >
      <Column gap={2}>
        <AmountInput form={form} currency={currency} />
        <QuickAmounts form={form} currency={currency} />
      </Column>
      <CategoryFields form={form} currency={currency} pendingSnapshot={pendingSnapshot} />
      <DetailFields form={form} maximumDate={maximumDate} />
    </Sheet>
  );
}
