import { Option } from 'commander';
import envPaths from 'env-paths';

/** `--data`, for a command that works on the home server's data. */
export function dataOption(): Option {
  return new Option('--data <dir>', "the server's data folder")
    .env('CARB_DIARY_DATA')
    .default(envPaths('carb-diary', { suffix: '' }).data);
}
