import { string } from 'yup';
import { parseServerAddress } from './backend/server-address';

/** Turns what was typed into the server's origin. */
export const serverField = string()
  .required('required')
  .transform((typed: string) => {
    const address = parseServerAddress(typed, __DEV__);
    return 'url' in address ? address.url : typed;
  })
  .test((typed, { createError }) => {
    const address = parseServerAddress(typed, __DEV__);
    return 'url' in address || createError({ message: address.problem });
  });
