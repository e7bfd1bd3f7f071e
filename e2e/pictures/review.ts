// `npm run pictures:review` writes every stop of the tour to .cache/screens, to be looked at.
import { LANGUAGES } from '@carb-diary/core/text/language';
import { tour } from '../support/tour';
import { settle, withLargeText } from '../support/tour-looks';

const PHONE = { width: 390, height: 844 };
const VIEWS = {
  small: { width: 320, height: 568 },
  whole: { width: 390, height: 1700 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1280, height: 800 },
  phone: PHONE,
};

for (const language of LANGUAGES) {
  tour(language, language, async (name, page) => {
    const shoot = async (view: string) => {
      await settle(page);
      await page.screenshot({ path: `.cache/screens/${language}-${view}/${name}.png` });
    };
    for (const [view, size] of Object.entries(VIEWS)) {
      await page.setViewportSize(size);
      const schemes =
        size.height <= PHONE.height && size.width <= PHONE.width
          ? (['dark', 'light'] as const)
          : (['light'] as const);
      for (const colorScheme of schemes) {
        await page.emulateMedia({ colorScheme });
        await shoot(`${view}-${colorScheme}`);
      }
    }
    await withLargeText(page, () => shoot('large-text'));
  });
}
