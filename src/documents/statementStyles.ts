/** The statement is printed on white paper, so it does not follow the app's theme. */
export const STATEMENT_STYLES = `
  @page { size: A4; margin: 42pt; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: #526077; } }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; font: 9.5pt/1.45 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; color: #1e293b; }
  header { padding-bottom: 12pt; border-bottom: 2pt solid #2563eb; }
  h1 { margin: 2pt 0; font-size: 21pt; line-height: 1.2; }
  h2 { margin: 20pt 0 6pt; font-size: 11.5pt; break-after: avoid; }
  p { margin: 0; }
  footer { margin-top: 16pt; font-size: 8.5pt; }
  table { width: 100%; margin-bottom: 10pt; border-collapse: collapse; }
  tr { break-inside: avoid; page-break-inside: avoid; }
  th, td { padding: 5pt 6pt; text-align: left; vertical-align: top; white-space: nowrap; }
  th { background: #f1f5f9; color: #526077; font-size: 8pt; letter-spacing: 0.05em; text-transform: uppercase; }
  td { border-bottom: 0.5pt solid #e2e8f0; }
  .brand { color: #1d4ed8; font-weight: 700; letter-spacing: 0.14em; text-transform: uppercase; }
  .secondary { color: #526077; }
  .number { text-align: right; font-variant-numeric: tabular-nums; }
  .summary .number { width: 30%; }
  .details { width: 100%; white-space: pre-wrap; overflow-wrap: anywhere; word-break: break-word; }
  .details p { text-align: left; }
  .total td { border-bottom: 0; background: #eff6ff; font-weight: 700; }
`;
