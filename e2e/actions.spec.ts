import { countActions, KNOWN_BARCODE, sumOf } from '../bench/support/logging-tasks';
import { barsOf } from './support/fake-camera';
import { expect } from './support/fixtures';
import { test } from './support/scanning';

test('the four standard logging tasks take 12 actions', async ({ memberPage, camera }) => {
  camera.show(barsOf(KNOWN_BARCODE));
  const tasks = await countActions(memberPage);
  expect(sumOf(tasks, 'actions')).toBe(12);
  expect(sumOf(tasks, 'keystrokes')).toBeLessThanOrEqual(45);
});
