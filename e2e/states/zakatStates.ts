import {
  extendState,
  EXTREMES,
  FULL_DISK,
  TYPICAL,
  type ScreenState,
  type ScreenStates,
} from './screenState';

const hub = extendState(TYPICAL, (app, text) => app.pressButtons(text.calculators.title));
const zakatYear = extendState(hub, (app, text) => app.pressButtons(text.zakatYear.title));
const haulSheet = extendState(zakatYear, (app, text) => app.pressButtons(text.haul.change));

/** `values` is keyed by the fields' translation keys. */
function fillCalculator(type: string, values: Record<string, string> = {}): ScreenState {
  return extendState(hub, async (app, text) => {
    await app.pressButtons(type === 'income' ? text.zakatTypes.income.title : text.zakatTypes[type].name);
    for (const [key, value] of Object.entries(values))
      await app.fillFields({ [text.calculators.fields[key]]: value });
  });
}

function tickHaul(base: ScreenState): ScreenState {
  return extendState(base, async (app, text) => {
    await app.getControl(text.calculators.haulComplete, 'checkbox').click();
    await app.page.getByText(text.calculators.fields.cash, { exact: true }).scrollIntoViewIfNeeded();
  });
}

const maalDue = tickHaul(fillCalculator('maal', { cash: '100000000', goldPrice: '1000000' }));
const fitrDue = fillCalculator('fitr', { ricePrice: '15000', peopleCount: '4' });

export const ZAKAT_STATES: ScreenStates = {
  'calculator-hub': hub,
  'calculator-guide': extendState(hub, (app, text) => app.pressButtons(text.guide.title)),
  'maal-empty': fillCalculator('maal'),
  'maal-due': maalDue,
  'maal-invalid': fillCalculator('maal', { gold: '-4', cash: '50abc' }),
  'maal-extremes': tickHaul(
    fillCalculator('maal', { cash: '999999999999.99', gold: '999999', goldPrice: '999999999999.99' }),
  ),
  'maal-options': extendState(maalDue, async (app, text) => {
    await app.pressButtons(text.calculators.moreOptions);
    await app.fillFields({ [text.calculators.fields.debts]: '20000000' });
  }),
  'maal-replace': extendState(maalDue, async (app, text) => {
    await app.pressButtons(text.calculators.saveAsRecord);
    await app.waitForText(text.calculators.replace.title);
  }),
  'fitr-empty': fillCalculator('fitr'),
  'fitr-due': fitrDue,
  'fitr-failed': extendState({ ...fitrDue, ...FULL_DISK }, async (app, text) => {
    await app.pressButtons(text.calculators.payLater);
    await app.waitForText(text.common.saveFailed);
  }),
  'agricultural-not-due': fillCalculator('agricultural', { cropPrice: '5000', harvest: '800' }),
  'agricultural-due': fillCalculator('agricultural', { cropPrice: '5000', harvest: '1000' }),
  'business-negative': fillCalculator('business', {
    goldPrice: '1000000',
    debts: '60000000',
    cash: '50000000',
  }),
  'income-empty': fillCalculator('income'),
  'income-due': fillCalculator('income', { monthlyNisab: '7640144', monthlyIncome: '10000000' }),
  'zakat-year-empty': { ...zakatYear, query: '' },
  'zakat-year-filled': zakatYear,
  'zakat-year-extremes': extendState({ ...zakatYear, ...EXTREMES }, (app, text) =>
    app.getControl(text.zakatYear.recordPayment).scrollIntoViewIfNeeded(),
  ),
  'zakat-year-details': extendState(zakatYear, (app, text) => app.pressButtons(text.zakatTypes.maal.title)),
  'haul-hijri-date': haulSheet,
  'haul-nisab-date': extendState(haulSheet, (app, text) => app.selectOption(text.haul.methods.nisabDate)),
};
