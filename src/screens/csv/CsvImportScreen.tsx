import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateOrderQuestion } from '@/components/csv/DateOrderQuestion';
import { ImportPreview } from '@/components/csv/ImportPreview';
import { FileErrorNotice } from '@/components/files/FileErrorNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { DividedList } from '@/components/ui/List';
import { Hint } from '@/components/ui/Message';
import { ErrorNotice } from '@/components/ui/Notice';
import { StackPage } from '@/components/ui/Page';
import { ValueRow } from '@/components/ui/ValueRow';
import { planCsvImport, type ImportPlan } from '@/documents/csvImport';
import { isFileError } from '@/domain/csv/csvError';
import type { DateOrder } from '@/domain/csv/dateCell';
import { useAction, waitForPaint } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useUnsavedWork } from '@/hooks/useUnsavedWork';
import { getCsvErrorMessage } from '@/i18n/csvErrors';
import type { PickedFile } from '@/platform/fileSystem';
import { useCurrentDate } from '@/state/currentDateStore';
import { useServices } from '@/state/services';
import { useSettingsStore } from '@/state/settingsStore';

export function CsvImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { database, fileSystem } = useServices();
  const currency = useSettingsStore((settings) => settings.currency);
  const currentDate = useCurrentDate();
  const [selection, setSelection] = useState<{ file: PickedFile; plan: ImportPlan } | null>(null);
  // Android's file picker puts the app in the background, so the lock can engage in the middle of this flow.
  useUnsavedWork(true);

  // With a `dateOrder`, this reads the selected file again. Without one, it picks a new file.
  const readAction = useAction(async (dateOrder: DateOrder | undefined) => {
    const file = dateOrder ? selection?.file : await fileSystem.pickFile();
    if (!file) return;
    await waitForPaint();
    setSelection({
      file,
      plan: await planCsvImport(database, file, { language, currency, currentDate, dateOrder }),
    });
  });

  const fileError = selection?.plan.errors.find(isFileError);
  if (selection && !fileError)
    return (
      <ImportPreview
        fileName={selection.file.name}
        plan={selection.plan}
        onChangeFile={() => setSelection(null)}
      />
    );

  const needsDateOrder = fileError?.cause === 'ambiguousDateOrder';
  const footer = (
    <>
      <FileErrorNotice error={readAction.error} />
      {fileError && !needsDateOrder && <ErrorNotice text={getCsvErrorMessage(t, fileError)} />}
      <Button
        variant={needsDateOrder ? 'secondary' : 'primary'}
        icon="folder-open"
        label={selection ? t('common.chooseAnotherFile') : t('common.chooseFile')}
        isBusy={readAction.isPending}
        onPress={() => readAction.run(undefined)}
      />
    </>
  );

  return (
    <StackPage title={t('csvImport.title')} footer={footer}>
      {needsDateOrder ? (
        <DateOrderQuestion dateCell={fileError.value} onAnswer={readAction.run} />
      ) : (
        <>
          <Hero
            icon="upload-file"
            tone="accent"
            title={t('csvImport.heading')}
            message={t('csvImport.message')}
          />
          <Card title={t('csvImport.columnsTitle')}>
            <DividedList>
              <ValueRow label={t('common.date')} value={currentDate} />
              <ValueRow label={t('common.category')} value={t('csvImport.categoryExample')} />
              <ValueRow label={t('common.amount')} value={t('csvImport.amountExample')} />
              <Hint text={t('csvImport.optionalColumns', { currency })} />
            </DividedList>
          </Card>
        </>
      )}
    </StackPage>
  );
}
