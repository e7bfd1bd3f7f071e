import { recordProblem } from '@carb-diary/core/records/record-schemas';
import { sampleFood } from '@carb-diary/samples/records';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { flatFood } from '../flat-food';
import { readSheets } from '../sheets/read-sheets';
import { packFood } from '../tables/pack';
import { ciqual } from '../tables/definitions/ciqual';
import { receivedPack, sentPackSchema } from '../tables/sent-pack';
import { referenceFile } from '../test/reference-data';
import { SMALL_CIQUAL } from '../test/small-ciqual';
import { workbook } from '../test/workbook';
import { planImport } from './plan-import';
import { readFoods } from './read-foods';

const read = async (file, options = {}) =>
  readFoods(await readSheets(typeof file === 'string' ? Buffer.from(`${file}\n`) : file), options);
const firstFood = async (file, options = {}) => (await read(file, options)).foods[0];
const faultsOf = async (file) => (await read(file)).problems.map(({ row, fault }) => `${row} ${fault.code}`);

describe('Ciqual', () => {
  it('keeps figures as published, and reports a food with no carbohydrate', async () => {
    const { pack, problems } = await read(workbook({ Table: SMALL_CIQUAL }), { fibreInCarbs: true });
    expect(pack).toMatchObject({
      edition: '2025',
      language: 'fr',
      ids: ['ciqual-13039', 'ciqual-25405', 'ciqual-99001'],
    });
    expect(packFood(pack, 0, 'fr')).toMatchObject({
      category: 'fruit',
      nutrition: {
        kcal: 50,
        carbs: 11.1,
        fibre: 2,
        polyols: 0.25,
        salt: 0,
        protein: null,
        fibreInCarbs: false,
      },
      published: { polyols: '< 0,5', salt: 'traces' },
    });
    expect(problems).toEqual([{ row: 5, sheet: '', name: 'Algue d’essai', fault: { code: 'noCarbs' } }]);
    expect((await read(Papa.unparse(SMALL_CIQUAL, { delimiter: ';' }))).pack).toEqual(pack);
  });

  it.each([
    [
      'fr',
      'alim_nom_fr;Energie, Règlement UE N° 1169/2011 (kcal/100 g);Glucides (g/100 g);Lipides (g/100 g);Sel chlorure de sodium (g/100 g)',
    ],
    [
      'en',
      'alim_nom_eng;Energy, Regulation EU No 1169/2011 (kcal/100g);Carbohydrate (g/100g);Fat (g/100g);Salt (g/100g)',
    ],
  ])('reads the headers of 2020 in %s', async (language, headers) => {
    const { pack } = await read(`alim_code;${headers}\n7;Essai;90;12,5;3;1`);
    expect(pack).toMatchObject({ language, edition: '' });
    expect(packFood(pack, 0, 'fr').nutrition).toMatchObject({ kcal: 90, carbs: 12.5, fat: 3, salt: 1 });
  });

  it('gives the 3,414 published foods from the real workbook and from its CSV', async (context) => {
    const fileOf = (ending) =>
      readFileSync(referenceFile(context, `ciqual-2025/Table Ciqual 2025_FR_2025_11_03.${ending}`));
    const { pack, problems } = await read(fileOf('xlsx'));
    expect(pack.ids).toHaveLength(3414);
    expect(problems.map(({ fault }) => fault.code)).toEqual(Array(70).fill('noCarbs'));
    expect((await read(fileOf('csv'))).pack).toEqual(pack);
    expect(receivedPack(ciqual, sentPackSchema(ciqual).validateSync(pack))).toEqual(pack);

    const published = new Map(
      Papa.parse(fileOf('csv').toString('latin1'), { delimiter: ';' }).data.map((row) => [
        `ciqual-${row[6]}`,
        row[16],
      ]),
    );
    pack.ids.forEach((id, row) => {
      const food = packFood(pack, row, 'fr');
      expect(food.published?.carbs ?? String(food.nutrition.carbs).replace('.', ',')).toBe(
        published.get(id).replace(/\s+/, ' '),
      );
    });
  });
});

describe('a list of foods', () => {
  it('reads a French list under a title', async () => {
    const food = await firstFood(
      'Service de diabétologie\n\nAliment;Marque;Code-barres;Catégorie;Portion;Poids (g);Glucides pour 100 g;dont sucres;Fibres;Énergie (kJ);Sodium (mg)\n' +
        'Pain d’épices;Maison;42563008123;Produits sucrés;1 tranche;25;71,5 g;<0,5;tr;1 464;200',
    );
    expect(flatFood(food)).toEqual({
      ...{
        name: 'Pain d’épices',
        brand: 'Maison',
        barcode: '042563008123',
        category: 'sweet',
        unit: 'g',
        fibreInCarbs: false,
      },
      ...{
        kcal: 350,
        carbs: 71.5,
        sugars: 0.25,
        polyols: null,
        fibre: 0,
        protein: null,
        fat: null,
        salt: 0.5,
      },
      portions: [{ label: 'tranche', grams: 25 }],
    });
  });

  it.each([
    ['Name,Carbs\nRice,28', { per: 100, unit: 'g', carbs: 28, fibreInCarbs: true }],
    ['Food,Carbohydrate,Fibre\nRice,28,1', { carbs: 28, fibreInCarbs: false }],
    ['Food,Net carbs (g),Total carbs (g)\nRice,27,28', { carbs: 28, fibreInCarbs: true }],
    ['Food,Net carbs (g),Fiber\nRice,27,1', { carbs: 27, fibreInCarbs: false }],
    ['Food,Carbs (% DV),Carbs (g)\nRice,9,28', { carbs: 28 }],
    ['Food,Serving (g),Carbs per serving,Carbs per 100g\nRice,150,42,28', { per: 100, carbs: 28 }],
    ['Food,Serving,Carbs per serving\nRice,1 bowl (150 g),42', { per: 150, unit: 'g', carbs: 42 }],
    ['Food,Serving,Carbs per serving\nRice,1 bowl,42', { per: 1, unit: 'serving', carbs: 42 }],
    ['Food,Serving,Carbs per serving\nBiscuits,2 x 15 g,20', { per: 1, unit: 'serving', carbs: 20 }],
    ['Food,Weight (ounces),Carbs per serving\nRice,5,42', { per: 1, unit: 'serving', carbs: 42 }],
    ['Food,Serving (millilitres),Carbs per serving\nJuice,200,20', { per: 200, unit: 'ml', carbs: 20 }],
    ['Nom;Poids;Glucides par portion\nRiz;150 gr;42', { per: 150, unit: 'g', carbs: 42 }],
    ['Food,Weight (oz),Carbs per serving\nRice,5,42', { per: 1, unit: 'serving', carbs: 42 }],
    ['Food,Carbs per 100 g,Fibre per serving\nRice,28,9', { carbs: 28, fibre: null }],
    ['Food,Weight,Carbs,Salt\n,g,g per serving,mg\nRice,150,42,300', { per: 150, carbs: 42, salt: 0.3 }],
    ['Food,Carbs\nRice,2.85E+01', { carbs: 28.5 }],
    ['Nom;Glucides (g/100 ml)\nJus;10,6', { per: 100, unit: 'ml', carbs: 10.6 }],
    ['Valeurs par portion\nNom;Poids;Glucides\nRiz;150;42', { per: 150, carbs: 42 }],
  ])('reads %j', async (file, nutrition) =>
    expect((await firstFood(file)).nutrition).toMatchObject(nutrition),
  );

  it('asks what the figures are for when a list has portions and does not say', async () => {
    const file = 'Food,Portion (g),Carbs\nRice,150,42';
    await expect(read(file)).rejects.toMatchObject({ problem: 'unclearBasis' });
    expect((await firstFood(file, { per: 'portion' })).nutrition).toMatchObject({ per: 150, carbs: 42 });
    expect((await firstFood(file, { per: 'hundred' })).nutrition).toMatchObject({ per: 100, carbs: 42 });
  });

  it('reports each bad row and takes the others', async () => {
    const rows = [
      'Good,12,,',
      ',5,,',
      'Blank,,,',
      'Range,10-15,,',
      'Negative,-3,,',
      'Much,101,,',
      'Sweet,20,30,',
      'Energy,5,,"1,250"',
      'good,13,,',
      'Split,12,5,1,40',
      'Total,50,,',
      'Milli,500 mg,,',
    ];
    const file = `Name,Carbs,Sugars,kcal\n${rows.join('\n')}`;
    expect((await read(file)).foods.map(({ name }) => name)).toEqual(['Good']);
    expect(await faultsOf(file)).toEqual([
      '3 noName',
      '4 noCarbs',
      '5 notANumber',
      '6 notANumber',
      '7 tooLarge',
      '8 sugarsOverCarbs',
      '9 ambiguous',
      '10 repeated',
      '11 extraCells',
      '12 total',
      '13 notANumber',
    ]);
  });

  it.each(['3017620422003.0', '3,017,620,422,003', '3.017.620.422.003'])(
    'reads the barcode %s',
    async (cell) => {
      expect((await firstFood(`Name;EAN;Carbs\nSpread;${cell};57`)).barcode).toBe('3017620422003');
    },
  );

  it('takes a food without the barcode that a spreadsheet spoiled, and says so', async () => {
    const file = 'Name,EAN,Carbs\nSpread,3.01762E+12,57';
    expect(await firstFood(file)).toMatchObject({ name: 'Spread', barcode: null });
    expect(await faultsOf(file)).toEqual(['2 badBarcode']);
  });

  it('reads every sheet of foods, and names the sheet of a bad row', async () => {
    const { foods, problems } = await read(
      workbook({
        Notes: [['Read me']],
        Fruit: [
          ['Name', 'Carbs'],
          ['Fig', 16],
        ],
        Bread: [
          ['Carbs', 'Name'],
          [50, 'Bun'],
          ['?', 'Roll'],
        ],
      }),
    );
    expect(foods.map(({ name, nutrition }) => [name, nutrition.carbs])).toEqual([
      ['Fig', 16],
      ['Bun', 50],
    ]);
    expect(problems).toMatchObject([{ sheet: 'Bread', row: 3, name: 'Roll' }]);
  });

  it.each([
    ['a,b\n1,2', 'noHeader'],
    ['Name,Fat\nOil,100', 'noCarbsColumn'],
    ['Thing,Carbs\nOil,0', 'noNameColumn'],
    ['Name,Carbs,Glucides\nOil,0,0', 'twoCarbsColumns'],
    ['Name,Carbs', 'noRows'],
  ])('refuses %j', (file, problem) => expect(read(file)).rejects.toMatchObject({ problem }));

  it('updates an earlier import, adds nothing twice and leaves a food made by hand alone', async () => {
    let ids = 0;
    const plan = async (file, existing) =>
      planImport((await read(file)).foods, existing, 'personal', () => `id${ids++}`);
    const byHand = sampleFood({ name: 'Granola' });
    const stored = (await plan('Name,Carbs\nGranola,64\nRice,28', [byHand])).added.map((food) =>
      sampleFood(food),
    );
    expect(stored.map(recordProblem)).toEqual([null, null]);
    expect(await plan('Name,Carbs\nGranola,64\nRice,30', [byHand, ...stored])).toMatchObject({
      added: [],
      changed: [{ id: stored[1].id, nutrition: { carbs: 30 } }],
      unchanged: 1,
    });
  });
});
