// One module to load late. Metro moves what two such modules share into the web app's start-up.
export { readCsv } from './read-csv';
export { readZip } from './read-zip';
