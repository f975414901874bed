import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CurrencyCode } from '@/domain/currency';
import type { GivingRecord, RecordDraft } from '@/domain/record';
import { createRecordFormSchema, toFormValues, type RecordFormValues } from '@/domain/recordForm';
import { suggestCategory } from '@/domain/suggestions';
import type { CalcSnapshot } from '@/domain/zakat/snapshot';
import { playHaptic } from '@/platform/haptics';
import { useCurrentDate } from '@/state/currentDateStore';
import { useServices } from '@/state/services';
import { useSettingsStore } from '@/state/settingsStore';
import { closeSheet } from '@/state/sheetStore';

import { useRecentRecords, useSaveRecord } from './queries/records';
import { useAction, type Action } from './useAction';
import { useFormat } from './useFormat';
import { useRevealRecord } from './useRevealRecord';
import { useSnackbar } from './useSnackbar';

export type EditorRequest = {
  /** The stored record to edit. Without it, the Editor adds a record. */
  record?: GivingRecord;
  /** The prefilled fields of a new record. */
  prefill?: Partial<RecordDraft>;
  /** A calculation that is stored together with the record. */
  pendingSnapshot?: CalcSnapshot;
  /** After saving, returns to the current screen instead of opening Records. */
  staysOnScreen?: boolean;
};

export type RecordForm = UseFormReturn<RecordFormValues, unknown, RecordDraft>;

type RecordEditorState = {
  form: RecordForm;
  currency: CurrencyCode;
  maximumDate: string;
  saveAction: Action<RecordDraft>;
};

export function useRecordEditor({
  record,
  prefill,
  pendingSnapshot,
  staysOnScreen,
}: EditorRequest): RecordEditorState {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { cryptoProvider } = useServices();
  const currentDate = useCurrentDate();
  const saveRecord = useSaveRecord();
  const revealRecord = useRevealRecord();
  const showSnackbar = useSnackbar();
  // The id is fixed when the Editor opens, so a repeated save updates the same record.
  const [id] = useState(() => record?.id ?? cryptoProvider.createUuid());

  const initialDraft: RecordDraft = {
    category: suggestCategory(useRecentRecords()),
    zakatType: null,
    amount: 0,
    currency: useSettingsStore((settings) => settings.currency),
    date: currentDate,
    recipient: null,
    description: '',
    calcSnapshotId: null,
    ...(record ?? prefill),
  };
  const { currency } = initialDraft;
  // After a flight west, a stored date can be "tomorrow". The record must stay editable.
  const maximumDate = initialDraft.date > currentDate ? initialDraft.date : currentDate;

  const form = useForm<RecordFormValues, unknown, RecordDraft>({
    mode: 'onChange',
    defaultValues: toFormValues(initialDraft, language),
    resolver: valibotResolver(createRecordFormSchema({ language, currency, maximumDate })),
  });

  const saveAction = useAction(async (draft: RecordDraft) => {
    const updatedAt = new Date().toISOString();
    const savedRecord = { ...draft, id, createdAt: record?.createdAt ?? updatedAt, updatedAt };
    await saveRecord(savedRecord, pendingSnapshot);
    if (!staysOnScreen) await revealRecord(savedRecord, record?.date);
    closeSheet();
    playHaptic('success');
    showSnackbar(t('editor.saved'));
  });

  return { form, currency, maximumDate, saveAction };
}
