import { describeRecordStore } from '../api/sync/test/record-store-contract';
import { openDatabase } from './database';
import { sqliteRecordStore } from './sqlite-record-store';

describeRecordStore('SQLite', async () => sqliteRecordStore(openDatabase(':memory:')));
