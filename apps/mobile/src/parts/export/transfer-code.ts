// What only export, import and the report need. Screens load it with `import()`, to keep it out of start-up.
export { destinationsOf } from '@carb-diary/transfer/import/destinations';
export { openDiaryFile } from '@carb-diary/transfer/import/open-file';
export { planImport } from '@carb-diary/transfer/import/plan';
export { redoImport, runImport, undoImport } from '@carb-diary/transfer/import/apply';
export { backupOfAccount, backupOfRecords } from '@carb-diary/transfer/backup/write-backup';
export { csvOfDiaries } from '@carb-diary/transfer/csv/write-csv';
export { reportHtml } from '@carb-diary/transfer/report/report-html';
export { findOtherImports } from '@carb-diary/transfer/import/find-imports';
export { previewUndo } from '@carb-diary/transfer/import/undo-preview';
export { planSheetHtml } from '@carb-diary/transfer/plans/sheet-html';
