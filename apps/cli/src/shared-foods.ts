import type { FoodRecord } from '@carb-diary/core/records/food';
import { listSharedFoods } from '@carb-diary/server/api/sync/shared-foods';
import { databasePath, withExistingDatabase } from '@carb-diary/server/home/database';
import { sqliteRecordStore } from '@carb-diary/server/home/sqlite-record-store';
import { existsSync } from 'node:fs';

/** None where no server has run: reading creates nothing. */
export async function sharedFoodsIn(dataFolder: string): Promise<FoodRecord[]> {
  if (!existsSync(databasePath(dataFolder))) return [];
  return withExistingDatabase(dataFolder, (database) => listSharedFoods(sqliteRecordStore(database)));
}
