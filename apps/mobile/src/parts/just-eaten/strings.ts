import { plural } from '@carb-diary/core/text/words';
import { defineStrings } from '@/i18n/strings';

export const justEatenStrings = defineStrings({
  en: {
    justNow: 'just now',
    ago: (span: string) => `${span} ago`,
    ahead: (span: string) => `in ${span}`,
    days: (count: number) => `${count}\u00a0${plural('en', count, 'day', 'days')}`,
    several: (count: number, when: string) => `${count} entries, the last ${when}`,
    thisDevice: 'this device',
    mayBeBehind: 'Meals from other devices may be missing.',
    checking: 'Checking the other devices…',
    alreadyLogged: (meal: string) => `A ${meal.toLowerCase()} is already logged`,
  },
  fr: {
    justNow: 'à l’instant',
    ago: (span) => `il y a ${span}`,
    ahead: (span) => `dans ${span}`,
    days: (count) => `${count}\u00a0${plural('fr', count, 'jour', 'jours')}`,
    several: (count, when) => `${count} saisies, la dernière ${when}`,
    thisDevice: 'cet appareil',
    mayBeBehind: 'Des repas notés ailleurs peuvent manquer.',
    checking: 'Recherche des repas notés ailleurs…',
    alreadyLogged: (meal) => `Un ${meal.toLowerCase()} est déjà noté`,
  },
});
