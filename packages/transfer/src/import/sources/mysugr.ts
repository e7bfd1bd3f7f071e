import { scale } from '@carb-diary/core/counting/decimal';
import { directItem } from '@carb-diary/core/counting/items';
import { LIMITS } from '@carb-diary/core/records/limits';
import { GRAM, unitPattern } from '@carb-diary/foods/words/units';
import { matchKey } from '../match-key';
import { ImportError } from '../problems';
import type { TableSource } from '../table-source';

// The English, German and Danish headers are those of real exports. The others are model-written.
const HEADERS = {
  date: ['Date', 'Datum', 'Dato', 'Fecha', 'Data'],
  time: ['Time', 'Heure', 'Zeit', 'Tid', 'Hora', 'Ora', 'Tijd'],
  meal: ['Tags', 'Tag', 'Étiquettes', 'Balises', 'Etiquetas'],
  carbs: /(factor|faktor|facteur|fattore|fator)\d+$/,
  food: /^(mealdescription|mahlzeitbeschreibung|maltidsbeskriv|descriptions?d(u|es?)repas|descripcion.*comida|descrizion.*past|maaltijd.*schrijving)/,
  note: ['Note', 'Notes', 'Notiz', 'Notat', 'Remarque', 'Nota', 'Notitie'],
  zone: ['Timezone', 'Fuseau horaire', 'Zeitzone', 'Tidszone'],
};

const FACTOR = /(\d+(?:[.,]\d+)?)\D*$/;
/** mySugr has more languages than this app, and each has its own ending for "gram". */
const IN_GRAMS = new RegExp(`(^|[^a-z])(${unitPattern(GRAM)}|gram[a-z]+)[^a-z]+fa[a-z]+[^a-z]+$`, 'i');
const ZONE = /^(?:gmt|utc)?([+-])(\d{1,2}):?(\d{2})?$/i;

function offsetOf(zone: string): number | undefined {
  const [, sign, hours, minutes = '0'] = ZONE.exec(zone) ?? [];
  const offset = Number(hours) * 60 + Number(minutes);
  if (!(offset <= 14 * 60)) return undefined;
  return sign === '-' ? 0 - offset : offset;
}

/** The figure is the user's own count, so it is taken as it is, by the person's convention. */
export const MYSUGR: TableSource<keyof typeof HEADERS> = {
  source: 'mysugr',
  headers: HEADERS,
  signature: ['date', 'carbs'],
  figures: ['carbs'],
  // "(Broteinheiten, Faktor 12)" counts in units of 12 g. Real exports in grams have a factor of 1.
  carbUnit(header) {
    const factor = Number(FACTOR.exec(header)?.[1]?.replace(',', '.'));
    if (!(factor > 0)) throw new ImportError('unknownFormat');
    return { factor, isDoubtful: factor !== 1 && IN_GRAMS.test(header) };
  },
  meal(cells, time, mealTypes) {
    const tags = cells.text('meal').split(/[,;]/).map(matchKey);
    const types = tags.flatMap((tag) => mealTypes.get(tag) ?? []);
    const mainMeal = types.find((tagged) => tagged !== 'snack');
    const type = mainMeal ?? types[0] ?? null;
    const food = cells.text('food');
    // Most rows are glucose readings, which also carry a meal's tag. A described meal is reported.
    if (cells.given('carbs') === '' && food === '') return null;
    const feltLow = tags.some((tag) => /^(sensationd|sensacionde|sensazionedi)?(hypo|hipo|ipo)/.test(tag));
    const offsetMinutes = offsetOf(cells.text('zone'));
    // A meal eaten while feeling low is still that meal. The group goes by the tag, since ids come from it.
    const hypo = feltLow && !mainMeal;
    return { group: `${time} ${feltLow}`, type, hypo, food, notes: [cells.text('note')], offsetMinutes };
  },
  item(cells, { name, gramsPerUnit }) {
    const grams = scale(cells.carbs('carbs'), gramsPerUnit, 1, 2);
    if (grams > LIMITS.directCarbs) throw cells.error('tooMuchCarbs', 'carbs');
    return directItem('item', grams, name);
  },
};
