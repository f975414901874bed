// Writes every screen and state to screenshots/<variant>/<state>.png.
import { ALL_STATES, reachState } from './states/allStates';
import { test } from './support/fixtures';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const variants = VIEWPORTS.flatMap((viewport) =>
  ['en', 'id'].flatMap((language) =>
    (['light', 'dark'] as const).map((colorScheme) => ({ viewport, language, colorScheme })),
  ),
);

for (const { viewport, language, colorScheme } of variants) {
  const variantName = `${viewport.width}-${language}-${colorScheme}`;

  test.describe(variantName, () => {
    test.use({ viewport, colorScheme, locale: `${language}-ID`, deviceScaleFactor: 2 });

    for (const [name, state] of ALL_STATES) {
      test(name, async ({ app, page }) => {
        await app.openApp(state.query);
        await reachState(app, state);
        await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
      });
    }
  });
}
