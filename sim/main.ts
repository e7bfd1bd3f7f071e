import { parseArgs } from 'node:util';
import { FAULTS } from './audit';
import { PLANTED_FAULTS } from './planted-faults';
import { simulate } from './simulate';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    runs: { type: 'string', default: '100' },
    plant: { type: 'string' },
    'break-outbox': { type: 'boolean', default: false },
  },
});
const [seed, runs] = [Number(values.seed), Number(values.runs)];
const plant = values['break-outbox'] ? 'outbox' : values.plant;
const plants = Object.keys(PLANTED_FAULTS);
const isKnown = plant === undefined || plants.includes(plant);
if (!Number.isSafeInteger(seed) || !Number.isSafeInteger(runs) || runs < 1 || !isKnown) {
  console.error(
    `Usage: npm run sim -- [--seed N] [--runs K] [--plant ${plants.join('|')}], with whole numbers and K from 1.`,
  );
  process.exit(2);
}

const totals = await simulate({
  seed,
  runs,
  planted: PLANTED_FAULTS[plant ?? ''],
  onFault(failedSeed, findings) {
    const faults = FAULTS.flatMap((fault) =>
      [...findings[fault]].slice(0, 3).map((what) => `${fault} ${what}`),
    );
    console.error(`--seed ${failedSeed} --runs 1: ${faults.join(', ')}`);
    process.exitCode = 1;
  },
});
console.log(JSON.stringify(totals));
