import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openRecordEditor } from '@/components/editor/RecordEditor';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { DEFAULT_FILTER } from '@/domain/recordFilter';
import { useRecentRecords } from '@/hooks/queries/records';
import { replaceFilter } from '@/state/recordListStore';

export function EmptyRecordList(): ReactNode {
  const { t } = useTranslation();
  const hasRecords = useRecentRecords().length > 0;
  return hasRecords ? (
    <EmptyState
      icon="search-off"
      title={t('records.noMatchTitle')}
      message={t('records.noMatchMessage')}
      action={<Button label={t('filters.clear')} onPress={() => replaceFilter(DEFAULT_FILTER)} />}
    />
  ) : (
    <EmptyState
      icon="eco"
      title={t('records.emptyTitle')}
      message={t('records.emptyMessage')}
      action={<Button icon="add" label={t('records.addFirst')} onPress={() => openRecordEditor({})} />}
    />
  );
}
