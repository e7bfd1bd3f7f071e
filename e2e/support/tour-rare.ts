import { NO_TARGETS } from '@carb-diary/core/records/person';
import { samplePerson } from '@carb-diary/samples/records';
import { save } from '@carb-diary/server/test/diary-client';
import type { Leg } from './tour';
import { NOW } from './tour-family';

// The leg of the tour through what a family meets only now and then.

const DAY_MS = 86_400_000;

export const rareMoments: Leg = async (guide, { services }) => {
  const { page } = guide;
  const device = await guide.arrive();
  services.searches.set('granola', [
    { code: '2001234567893', product_name: guide.family.granola.name, brands: 'Moulin', quantity: '400 g' },
  ]);
  await guide.openTab('Foods|Aliments');
  await page.getByRole('searchbox').fill('granola');
  await guide.tap('Search products online|Rechercher des produits');
  await guide.stop('products-online', guide.part('products'));

  const targets = { ...NO_TARGETS, lunch: 33, snack: 20 };
  await save(device, samplePerson({ id: 'twin', name: 'Lea', targets, fibreInCarbs: true }));
  await page.goto('/persons');
  await guide.stop('namesakes', guide.button('Rename|Renommer'));
  await guide.tap('Merge|Fusionner');
  await guide.stopAtSheet('merge-persons');
  await guide.tap('Add a person|Ajouter une personne');
  await guide.type('Name|Prénom', 'tom');
  await guide.tap('Save|Enregistrer');
  await guide.stopAtSheet('name-in-use');

  await page.clock.setSystemTime(NOW.getTime() + DAY_MS);
  await page.goto('/');
  await guide.stop('wrong-clock', guide.text('Check this device|Vérifiez la date'));
  await page.clock.setSystemTime(NOW);

  // What is left when a browser has cleared the diary's database, and not the note beside it.
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage).filter((name) => name.startsWith('copy:'))) {
      const { since } = JSON.parse(localStorage[key]);
      localStorage[key] = JSON.stringify({ since, lostSince: since });
    }
  });
  await page.goto('/');
  await guide.stop('lost-copy', guide.text('This device’s copy|La copie'));
};
