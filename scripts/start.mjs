// `npm start -- FLAGS` is `carb-diary serve FLAGS`.
process.argv.splice(2, 0, 'serve');
await import('./cli.mjs');
