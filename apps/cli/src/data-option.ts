import { Option } from 'commander';
import envPaths from 'env-paths';

/** `--data`, for a command that works on the home server's data. */
export function dataOption(): Option {
  return new Option('--data <dir>', "the server's data folder")
    .env('CARB_DIARY_DATA')
    .default(envPaths('carb-diary', { suffix: '' }).data);
}

/** `--cloud`, for a command that can work on the cloud deployment instead. */
export function cloudOption(): Option {
  return new Option('--cloud', 'use the cloud deployment that the environment names, and not a data folder');
}
