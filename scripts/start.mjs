// `npm start -- FLAGS` is `carb-diary serve FLAGS`.

// npm runs this in a shell that may die of a signal without passing it on, which would leave the port taken.
if (process.env.npm_lifecycle_event === 'start') {
  const shell = process.ppid;
  setInterval(() => process.ppid !== shell && process.kill(process.pid, 'SIGTERM'), 500).unref();
}

process.argv.splice(2, 0, 'serve');
await import('./cli.mjs');
