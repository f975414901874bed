import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FileErrorNotice } from '@/components/files/FileErrorNotice';
import { RecordSummary } from '@/components/records/RecordSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup, ChipScroller } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListPage } from '@/components/ui/ListPage';
import { Hint } from '@/components/ui/Message';
import { Text } from '@/components/ui/Text';
import { importDrafts, type ImportPlan } from '@/documents/csvImport';
import type { CsvError } from '@/domain/csv/csvError';
import type { RecordDraft } from '@/domain/record';
import { DEFAULT_FILTER } from '@/domain/recordFilter';
import { refreshQueries } from '@/hooks/queries/queryClient';
import { useAction, waitForPaint } from '@/hooks/useAction';
import { useOpenRecords } from '@/hooks/useOpenTab';
import { useSnackbar } from '@/hooks/useSnackbar';
import { getCsvErrorMessage } from '@/i18n/csvErrors';
import { playHaptic } from '@/platform/haptics';
import { useServices } from '@/state/services';
import { RADII } from '@/theme/metrics';

const SECTIONS = ['newDrafts', 'duplicateDrafts', 'errors'] as const;

/** Bad rows come first, so that nobody imports a part of a file without noticing. */
function selectInitialSection({ errors, newDrafts, duplicateDrafts }: ImportPlan): keyof ImportPlan {
  if (errors.length > 0) return 'errors';
  return newDrafts.length === 0 && duplicateDrafts.length > 0 ? 'duplicateDrafts' : 'newDrafts';
}

function PreviewRow({ item }: { item: RecordDraft | CsvError }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card accessible style={styles.row}>
      {'cause' in item ? (
        <>
          <Text variant="bodyStrong" color="danger">
            {t('csvImport.line', { line: item.line })}
          </Text>
          <Text>{getCsvErrorMessage(t, item)}</Text>
        </>
      ) : (
        <RecordSummary record={item} dateStyle="medium" />
      )}
    </Card>
  );
}

type ImportPreviewProps = { fileName: string; plan: ImportPlan; onChangeFile: () => void };

export function ImportPreview({ fileName, plan, onChangeFile }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const openRecords = useOpenRecords();
  const showSnackbar = useSnackbar();
  const [section, setSection] = useState(selectInitialSection(plan));

  const importAction = useAction(async () => {
    await waitForPaint();
    await importDrafts(services, plan.newDrafts);
    refreshQueries(queryClient);
    openRecords(DEFAULT_FILTER);
    playHaptic('success');
    showSnackbar(t('csvImport.imported'));
  });

  const toolbar = (
    <>
      <Hint icon="description" text={fileName} />
      <ChipScroller>
        <ChipGroup
          label={t('csvImport.rows')}
          options={SECTIONS.map((value) => ({
            value,
            label: t(`csvImport.sections.${value}.label`, { rowCount: plan[value].length }),
          }))}
          value={section}
          onChange={setSection}
        />
      </ChipScroller>
    </>
  );

  const footer = (
    <>
      <FileErrorNotice error={importAction.error} />
      {plan.errors.length > 0 && (
        <Hint icon="info-outline" text={t('csvImport.skippedNote', { count: plan.errors.length })} />
      )}
      {plan.newDrafts.length > 0 ? (
        <Button
          label={t('csvImport.confirm', { count: plan.newDrafts.length })}
          isBusy={importAction.isPending}
          onPress={importAction.run}
        />
      ) : (
        <Button variant="secondary" label={t('common.chooseAnotherFile')} onPress={onChangeFile} />
      )}
    </>
  );

  return (
    <ListPage<RecordDraft | CsvError>
      title={t('csvImport.title')}
      toolbar={toolbar}
      footer={footer}
      listKey={section}
      items={plan[section]}
      renderItem={(item) => <PreviewRow item={item} />}
      emptyState={
        <EmptyState
          icon="playlist-add-check"
          title={t('csvImport.noRows')}
          message={t(`csvImport.sections.${section}.empty`)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADII.row },
});
