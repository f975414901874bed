import escapeHtml from 'escape-html';

import { formatDate } from '@/domain/dates';
import type { Language } from '@/domain/language';
import { formatDecimal, formatMoney } from '@/domain/numberFormat';
import { CATEGORIES, type GivingRecord } from '@/domain/record';
import type { Summary, Total } from '@/domain/totals';

import { STATEMENT_STYLES } from './statementStyles';

type LabelName = 'totals' | 'records' | 'total' | 'date' | 'category' | 'details' | 'amount' | 'footer';

export type Statement = {
  language: Language;
  title: string;
  period: string;
  labels: Record<LabelName, string>;
  getCategoryLabel: (record: Pick<GivingRecord, 'category' | 'zakatType'>) => string;
  /** One for each currency. */
  summaries: Summary[];
  records: GivingRecord[];
};

/** All text enters the document through this function. */
function renderElement(tag: string, text: string, className = ''): string {
  return `<${tag} class="${className}" dir="auto">${escapeHtml(text)}</${tag}>`;
}

function renderSummaryTable(summary: Summary, { language, labels, getCategoryLabel }: Statement): string {
  const renderCells = (label: string, total: Total): string =>
    renderElement('td', label) +
    renderElement('td', formatDecimal(String(total.count), language), 'number') +
    renderElement('td', formatMoney(total.amount, summary.currency, language), 'number');
  const categoryRows = CATEGORIES.map(
    (category) =>
      `<tr>${renderCells(getCategoryLabel({ category, zakatType: null }), summary.byCategory[category])}</tr>`,
  );

  return `<table class="summary">
    <thead><tr>
      ${renderElement('th', labels.category)}
      ${renderElement('th', labels.records, 'number')}
      ${renderElement('th', `${labels.amount} (${summary.currency})`, 'number')}
    </tr></thead>
    <tbody>${categoryRows.join('')}<tr class="total">${renderCells(labels.total, summary)}</tr></tbody>
  </table>`;
}

function renderRecordRow(record: GivingRecord, { language, getCategoryLabel }: Statement): string {
  const details =
    renderElement('p', record.recipient ?? '') + renderElement('p', record.description, 'secondary');
  return `<tr>
    ${renderElement('td', formatDate(record.date, language, 'medium'))}
    ${renderElement('td', getCategoryLabel(record))}
    <td class="details">${details}</td>
    ${renderElement('td', formatMoney(record.amount, record.currency, language), 'number')}
  </tr>`;
}

export function renderStatementHtml(statement: Statement): string {
  const { language, title, period, labels, summaries, records } = statement;
  return `<!DOCTYPE html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
    ${renderElement('title', title)}
    <style>${STATEMENT_STYLES}</style>
  </head>
  <body>
    <header><p class="brand">Semai</p>${renderElement('h1', title)}${renderElement('p', period, 'secondary')}</header>
    ${renderElement('h2', labels.totals)}
    ${summaries.map((summary) => renderSummaryTable(summary, statement)).join('')}
    ${renderElement('h2', labels.records)}
    <table>
      <thead><tr>
        ${renderElement('th', labels.date)}
        ${renderElement('th', labels.category)}
        ${renderElement('th', labels.details)}
        ${renderElement('th', labels.amount, 'number')}
      </tr></thead>
      <tbody>${records.map((record) => renderRecordRow(record, statement)).join('')}</tbody>
    </table>
    ${renderElement('footer', labels.footer, 'secondary')}
  </body>
</html>`;
}
