import { extendState, TYPICAL, type ScreenStates } from './screenState';
import { TEST_PIN } from '../../dev/credentials';

const PIN_LOCK = { query: 'scenario=pinLock' };
const PATTERN_LOCK = { query: 'scenario=patternLock' };

const reflections = extendState({}, (app) => app.openTab('Reflections'));
const hadithList = extendState(reflections, (app, text) => app.pressButtons(text.reflections.groups.hadith));
const currency = extendState({}, (app, text) => app.openSetting(text.settings.currency));
const lockOff = extendState({}, (app, text) => app.openSetting(text.lock.title));
const lockOn = extendState(PIN_LOCK, async (app, text) => {
  await app.pressButtons(...TEST_PIN);
  await app.openSetting(text.lock.title);
});

export const SETTINGS_STATES: ScreenStates = {
  'reflections-today': reflections,
  'reflections-list': hadithList,
  'reflection-hadith': extendState(hadithList, (app, text) =>
    app.pressButtons(text.reflections.types.hadith),
  ),
  'reflection-verse': extendState(reflections, async (app, text) => {
    await app.pressButtons(text.reflections.groups.quran);
    await app.page.getByText('2:195').click();
  }),
  settings: extendState(TYPICAL, (app) => app.openTab('Settings')),
  'settings-language': extendState({}, (app, text) => app.openSetting(text.settings.language)),
  'settings-hijri': extendState({}, (app, text) => app.openSetting(text.settings.hijriDate)),
  'settings-currency': currency,
  'settings-currency-no-match': extendState(currency, async (app, text) => {
    await app.fillFields({ [text.settings.searchCurrency]: 'zzz' });
    await app.waitForText(text.settings.noCurrencyTitle);
  }),
  about: extendState({}, (app, text) => app.openSetting(text.about.title)),
  'lock-settings-off': lockOff,
  'lock-settings-on': lockOn,
  'lock-setup-pin': extendState(lockOff, async (app, text) => {
    await app.selectOption(text.lock.pin.name);
    await app.pressButtons(...'1357');
  }),
  'lock-setup-pattern': extendState(lockOff, async (app, text) => {
    await app.selectOption(text.lock.pattern.name);
    await app.dragThroughDots('0145');
  }),
  'lock-confirm': extendState(lockOn, (app, text) => app.pressButtons(text.lock.pin.change)),
  'lock-pin': extendState({ query: 'scenario=biometricLock' }, (app) => app.pressButtons('Fail', ...'135')),
  'lock-pin-wrong': extendState(PIN_LOCK, async (app, text) => {
    await app.pressButtons(...'111111');
    await app.waitForText(text.lock.pin.rejected);
  }),
  'lock-pattern-lockout': extendState(PATTERN_LOCK, async (app, text) => {
    for (let attempt = 0; attempt < 5; attempt += 1) await app.drawPattern('0125');
    await app.waitForText(text.lock.lockedOut);
  }),
  'lock-forgot': extendState(PIN_LOCK, (app, text) => app.pressButtons(text.lock.pin.forgot)),
};
