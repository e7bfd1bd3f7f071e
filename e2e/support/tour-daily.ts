import { offNutrition } from '@carb-diary/foods/lookup/test/off-nutrition';
import { expect } from '@playwright/test';
import { sheet } from './app';
import { barsOf } from './fake-camera';
import type { Leg } from './tour';

// The legs of the tour through what a family does every day.

const LINE = 'Type a meal|Écrire un repas';
const MENU = 'More for this meal|Options du';
const SAVE = 'Save$|Enregistrer$';
const AMOUNT = 'Amount|Quantité';

export const buildingAMeal: Leg = async (guide) => {
  const { page } = guide;
  await guide.arrive();
  await guide.stop('meal-empty', guide.part('usual-meals'));
  await guide.tap('Léa, ');
  await guide.stopAtSheet('person-switch', guide.part('person'));
  await guide.tap('Hypo');
  await guide.stopAtSheet('hypo', guide.text('Recent treatments|Derniers resucrages'));
  await guide.tap('Date and time|Date et heure');
  await guide.stopAtSheet('date-and-time');

  await guide.type(LINE, guide.say('some rice, 2 zorblats', 'du riz, 2 zorblats'));
  await guide.stop('meal-line-unsettled', guide.part('unsettled'));
  await guide.part('unsettled').getByRole('button').first().click();
  await guide.stop('meal-line-part', guide.button('Search$|Chercher$'));
  await guide.tap('Search$|Chercher$');
  await guide.stopAtSheet('meal-line-search');
  await guide.type(
    LINE,
    guide.say(
      '2 slices of toast, jam, a kiwi and orange juice',
      'un croissant, de la confiture, un kiwi et du jus d’orange',
    ),
  );
  await guide.stop('meal-proposals', guide.part('proposal'));
  await guide.part('proposal').click();
  await guide.stopAtSheet('meal-proposal-amount');
  await guide.type(
    LINE,
    guide.say('150 g cooked pasta, 80 g carrots', '150 g de pâtes cuites, 80 g de carottes'),
  );
  await guide.stop('meal-line', guide.part('item'));
  await page.keyboard.press('Enter');

  await guide.tap('Add food|Ajouter un aliment');
  await page.getByRole('searchbox').fill(guide.say('apple', 'pomme'));
  // In the first row: lower down, it may be in the list that the results are about to replace.
  const apple = guide.part('food').getByText(/^(Apple|Pomme)$/);
  await guide.stop('search', apple);
  await apple.click();
  await guide.stop('amount', guide.control('textbox', AMOUNT));
  await guide.type(AMOUNT, '1.2.3');
  await guide.tap('Add$|Ajouter$');
  await guide.stop('amount-error', sheet(page).getByRole('alert'));
  await guide.type(AMOUNT, '12');
  await guide.tap('Add$|Ajouter$');
  await expect(guide.button('Yes|Oui')).toBeEnabled();
  await guide.stop('amount-second-look', guide.button('Yes|Oui'));
  await guide.type(AMOUNT, '1');
  await guide.tap('Add$|Ajouter$');
  await guide.stop('meal', guide.button('Apple|Pomme'));

  await guide.part('item').click();
  await guide.control('radio', 'Half|Moitié').click();
  await guide.stopAtSheet('leftovers');
  await guide.tap(MENU);
  await guide.stopAtSheet('meal-menu');
  await guide.tap('Save to diary|Enregistrer');
  await guide.stop('saved', guide.part('saved'));
  await guide.tap('Log again|Refaire');
  await expect(guide.part('item')).toBeVisible();
  await guide.openTab('Diary|Journal');
  await guide.tap('Log again|Refaire');
  await guide.stopAtSheet('meal-under-way');
};

export const readingTheDiary: Leg = async (guide) => {
  const { page } = guide;
  await guide.arrive();
  await guide.openTab('Diary|Journal');
  await guide.stop('diary', guide.text('Synced|Synchronisé'));
  await guide.tap('Today|Aujourd’hui');
  await guide.stopAtSheet('calendar');
  await guide.tap('Search the diary|Rechercher dans');
  await page.getByRole('searchbox').fill('baguette');
  await guide.stop('diary-search', guide.part('meal'));
  await guide.back();
  await guide.tap('Trends|Tendances');
  await guide.stop('trends', guide.part('daily-average'));
  await guide.tap('Show each day|Afficher chaque jour');
  await guide.stop('trends-each-day', guide.part('each-day'));
  await guide.tap('Report|Rapport');
  await guide.stop('report', guide.text('Average over|Moyenne de|Today so far|pour l’instant'));
  await guide.back();
  await guide.back();

  await guide.tap('Léa, ');
  await guide.tap('Marie');
  await guide.stop('diary-long-names', guide.text('Crunchy|Granola'));
  await guide.part('meal').getByRole('button').first().click();
  await guide.stop('saved-meal', guide.part('item'));
  await guide.tap('Carb|Glucides');
  await guide.stop('carbohydrate-only', sheet(page));
  await guide.tap('Remove from|Retirer du');
  await guide.stop('undo-toast', guide.part('item'));
  await guide.back();
  await guide.stop('discard-changes', sheet(page));
  await guide.tap('Discard|Abandonner');
  await guide.tap('Marie');
  await guide.tap('Tom');
  await guide.stop('diary-empty', guide.button('Log a meal|Noter un repas'));
};

export const keepingFoods: Leg = async (guide, { camera, services }) => {
  const { page } = guide;
  await guide.arrive();
  await guide.openTab('Foods|Aliments');
  await guide.stop('foods', guide.text('Browse|Parcourir'));
  await page.getByRole('searchbox').fill('zorblat');
  await guide.stop('search-nothing', guide.button('Create|Créer'));
  await guide.tap('Category|Catégorie');
  await guide.stopAtSheet('categories');
  await page.getByRole('searchbox').fill(guide.say('banana', 'banane'));
  await guide
    .part('food')
    .getByText(/^Banan/)
    .click();
  await guide.stop('food', guide.part('food-carbs'));
  await guide.back();

  await guide.tap('New personal food|Nouvel aliment');
  await guide.tap('Add a portion|Ajouter une portion');
  await guide.type('Carbohydrate per|Glucides pour', '120');
  await guide.tap(SAVE);
  await guide.stop('food-form-errors', page.getByRole('alert').first());
  await guide.type('Name$|Nom$', guide.say('Sunday pancakes', 'Crêpes du dimanche'));
  await guide.tap('Home-made|Fait maison');
  await guide.tap('Discard|Abandonner');
  await guide.tap('Add an ingredient|Ajouter un ingrédient');
  await page.getByRole('searchbox').fill(guide.say('flour', 'farine'));
  await guide
    .part('food')
    .getByText(/^(Flour|Farine)/)
    .click();
  await guide.type(AMOUNT, '250');
  await guide.tap('Add$|Ajouter$');
  await guide.type('Servings|Portions', '8');
  await guide.stop('recipe-form', guide.part('recipe-carbs'));
  await guide.tap(SAVE);
  await guide.stop('recipe', guide.part('food-carbs'));

  await page.goto('/scan');
  await guide.stop('scanner', guide.button('Turn the torch|Allumer'));
  const code = '2009876543213';
  services.off.set(code, {
    product_name: guide.say('Hazelnut spread', 'Pâte à tartiner aux noisettes'),
    brands: 'Moulin des Collines',
    quantity: '400 g',
    serving_size: '15 g',
    nutrition: offNutrition({ carbohydrates: 57.5, sugars: 56.3, 'energy-kj': 2252 }),
  });
  camera.show(barsOf(code));
  await page.reload();
  await guide.stop('scan', guide.part('lookup'));
  await page.context().clearPermissions();
  await page.goto('/scan');
  await guide.stop('camera-denied', guide.button('Open settings|Ouvrir les réglages'));
  await guide.tap('Open settings|Ouvrir les réglages');
  await guide.stopAtSheet('camera-help');
};
