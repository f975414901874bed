import { extendState, EXTREMES, FULL_DISK, TYPICAL, type ScreenStates } from './screenState';

const records = extendState(TYPICAL, (app) => app.openTab('Records'));
const insights = extendState(records, (app, text) => app.pressButtons(text.insights.title));
const editedRecord = extendState(records, (app) => app.getRows().first().click());
const editor = extendState(TYPICAL, (app, text) => app.pressButtons(text.records.add));
const filledEditor = extendState(editor, (app, text) =>
  app.fillFields({ [text.editor.description]: 'Rice and cooking oil', [text.common.amount]: '50000' }),
);

export const RECORD_STATES: ScreenStates = {
  'journey-empty': {},
  'journey-filled': TYPICAL,
  'journey-extremes': EXTREMES,
  'journey-hidden': extendState(TYPICAL, (app, text) => app.pressButtons(text.journey.hideAmounts)),
  'journey-reminder': { query: 'recordCount=40' },
  'records-empty': { ...records, query: '' },
  'records-filled': records,
  'records-extremes': { ...records, ...EXTREMES },
  'records-delete': extendState(records, async (app, text) => {
    await app.swipeFirstRow();
    await app.waitForText(text.records.deleteTitle);
  }),
  'records-no-match': extendState(records, async (app, text) => {
    await app.pressButtons(text.records.search);
    await app.fillFields({ [text.records.searchPlaceholder]: 'hospital' });
    await app.waitForText(text.records.noMatchTitle);
  }),
  'records-range-invalid': extendState(records, async (app, text) => {
    await app.selectOption(text.periods.custom);
    await app.pressButtons(text.filters.endDate);
    await app.fillFields({ [text.filters.endDate]: '2026-12-01' });
  }),
  'editor-empty': { ...editor, query: '' },
  'editor-filled': filledEditor,
  'editor-extremes': { ...editedRecord, ...EXTREMES },
  'editor-invalid': extendState(editor, (app, text) =>
    app.fillFields({ [text.editor.recipient]: 'A long name '.repeat(9), [text.common.amount]: '1,2,3' }),
  ),
  'editor-zakat': extendState(filledEditor, async (app, text) => {
    await app.selectOption(text.categories.zakat);
    await app.selectOption(text.zakatTypes.maal.title);
  }),
  'editor-failed': extendState({ ...filledEditor, ...FULL_DISK }, async (app, text) => {
    await app.pressButtons(text.common.save);
    await app.waitForText(text.common.saveFailed);
  }),
  'editor-saving': extendState({ ...filledEditor, query: 'fault=stall' }, (app, text) =>
    app.pressButtons(text.common.save),
  ),
  'editor-discard': extendState(filledEditor, (app, text) => app.pressButtons(text.common.close)),
  'editor-saved': extendState(filledEditor, async (app, text) => {
    await app.pressButtons(text.common.save);
    await app.waitForText(text.editor.saved);
  }),
  'insights-empty': { ...insights, query: '' },
  'insights-filled': extendState(insights, (app, text) => app.pressButtons(text.insights.previousYear)),
  'insights-extremes': extendState({ ...insights, ...EXTREMES }, (app, text) =>
    app.selectOption(text.insights.calendars.hijri),
  ),
  'insights-statement': extendState(insights, (app, text) => app.pressButtons(text.statement.action)),
  'error-crash': extendState({ ...insights, query: 'fault=insights' }, (app, text) =>
    app.waitForText(text.errors.crash.title),
  ),
  'error-startup': { query: 'fault=startup' },
};
