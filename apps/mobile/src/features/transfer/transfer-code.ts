// What only export, import and the report need. Screens load it with `import()`, to keep it out of start-up.
export { backupOfAccount, backupOfRecords } from '@carb-diary/transfer/backup/write-backup';
export { csvOfDiaries } from '@carb-diary/transfer/csv/write-csv';
export { reportHtml } from '@carb-diary/transfer/report/report-html';
