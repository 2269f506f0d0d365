import { useQuery } from '@tanstack/react-query';

import { aboutQuery, requestCode, verifyApple, verifyCode } from '../api/accounts';
import { signIn } from '../api/lifecycle';
import { useWrite } from './useWrite';

export const useRequestCode = (options) => useWrite(requestCode, options);

export const useCodeSignIn = (options) =>
  useWrite((body) => verifyCode(body).then(signIn), options);

export const useAppleSignIn = (options) =>
  useWrite((body) => verifyApple(body).then(signIn), options);

/** What this server offers, and who runs it. */
export const useAbout = () => useQuery(aboutQuery);
