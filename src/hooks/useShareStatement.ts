import { useTranslation } from 'react-i18next';

import { listRecords } from '@/db/recordsRepository';
import { sumByMonth } from '@/db/totalsRepository';
import { renderStatementHtml, type Statement } from '@/documents/statementHtml';
import type { CalendarYear } from '@/domain/calendarYear';
import type { DateRange } from '@/domain/dates';
import { summarizeCurrencies } from '@/domain/totals';
import { getCategoryLabel } from '@/i18n/labels';
import { useCurrentDate } from '@/state/currentDateStore';
import { requestConfirmation } from '@/state/dialogStore';
import { requestCredential } from '@/state/lockStore';
import { useServices } from '@/state/services';

import { useAction, type Action } from './useAction';
import { useFormat } from './useFormat';

export function useShareStatement({ calendar, year }: CalendarYear, range: DateRange): Action {
  const { t } = useTranslation();
  const { language, formatDate, formatRange } = useFormat();
  const { database, pdfPrinter, sharing } = useServices();
  const currentDate = useCurrentDate();

  function loadStatement(): Promise<Statement> {
    return database.runRead(async (connection) => ({
      language,
      title: t('statement.title', { year: t(`insights.years.${calendar}`, { year }) }),
      period: formatRange(range),
      labels: {
        totals: t('statement.totals'),
        total: t('statement.total'),
        records: t('tabs.Records'),
        date: t('common.date'),
        category: t('common.category'),
        details: t('statement.details'),
        amount: t('common.amount'),
        footer: t('statement.footer', { date: formatDate(currentDate, 'long') }),
      },
      getCategoryLabel: (record) => getCategoryLabel(t, record),
      summaries: summarizeCurrencies(await sumByMonth(connection, { range })),
      records: await listRecords(connection, { range }),
    }));
  }

  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'no-encryption',
      tone: 'warning',
      title: t('statement.confirmTitle'),
      message: t('common.notEncrypted'),
      confirmLabel: t('common.share'),
    });
    if (!isConfirmed || !(await requestCredential())) return;
    const uri = await pdfPrinter.printToCacheFile(
      renderStatementHtml(await loadStatement()),
      `semai-statement-${year}.pdf`,
    );
    await sharing.shareFile(uri, 'application/pdf');
  });
}
