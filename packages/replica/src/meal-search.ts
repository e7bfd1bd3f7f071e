import type { Meal, MealTerms } from '@carb-diary/core/records/meal';
import { IN_LIST, type Database } from './database';
import { parseBodies } from './record-body';
import type { Replica } from './replica';

const PAGE_SIZE = 500;

// SQLite picks the few fields out, which spares parsing whole meals. A damaged row costs only itself.
const PAGE = `SELECT key, words, CASE WHEN json_valid(body) THEN json_array(
    json_extract(body, '$.type'), json_extract(body, '$.hypo'), json_extract(body, '$.unsorted'),
    json((SELECT json_group_array(json_extract(item.value, '$.foodId'))
      FROM json_each(body, '$.items') item WHERE item.type = 'object'))) END AS facts
  FROM records WHERE person_id = ? AND eaten_at IS NOT NULL ORDER BY eaten_at DESC LIMIT ? OFFSET ?`;

interface Row {
  key: string;
  words: string;
  facts: string | null;
}
type Facts = [Meal['type'], number | null, number | null, (string | null)[]];
type Page = { key: string; terms: MealTerms | null }[];

function termsOf({ words, facts }: Row): MealTerms | null {
  if (facts === null) return null;
  const [type, hypo, unsorted, ids] = JSON.parse(facts) as Facts;
  return {
    words,
    type,
    hypo: Boolean(hypo),
    unsorted: Boolean(unsorted),
    foodIds: ids.filter((id) => id !== null),
  };
}

/** Goes back a page at a time until it has enough, and keeps the pages until a meal changes. */
export function mealSearch(database: Database): Replica['searchMeals'] {
  const pages = new Map<string, Page>();
  database.subscribe((topics) => {
    if (topics.has('meal') || topics.has('person')) pages.clear();
  });

  async function pageAt(personId: string, offset: number): Promise<Page> {
    const name = `${offset} ${personId}`;
    return (
      pages.get(name) ??
      database.read(async (sql) => {
        const rows = await sql.all<Row>(PAGE, [personId, PAGE_SIZE, offset]);
        const page = rows.map((row) => ({ key: row.key, terms: termsOf(row) }));
        pages.set(name, page);
        return page;
      })
    );
  }

  return async (personId, matches, limit) => {
    const keys: string[] = [];
    for (let offset = 0; keys.length < limit; offset += PAGE_SIZE) {
      const page = await pageAt(personId, offset);
      for (const { key, terms } of page) if (terms && matches(terms)) keys.push(key);
      if (page.length < PAGE_SIZE) break;
    }
    const found = `SELECT body FROM records WHERE key ${IN_LIST} AND body IS NOT NULL ORDER BY eaten_at DESC`;
    return database.read(async (sql) =>
      parseBodies<Meal>(await sql.all(found, [JSON.stringify(keys.slice(0, limit))])),
    );
  };
}
