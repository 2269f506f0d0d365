import { useQuery } from '@tanstack/react-query';

import { aboutQuery, requestCode, verifyApple, verifyCode } from '../api/accounts';
import { signIn } from '../api/lifecycle';
import { useAction } from './useAction';

export const useRequestCode = (options) => useAction(requestCode, options);

export const useCodeSignIn = (options) =>
  useAction((body) => verifyCode(body).then(signIn), options);

export const useAppleSignIn = (options) =>
  useAction((body) => verifyApple(body).then(signIn), options);

/** What this server offers, and who runs it. */
export const useAbout = () => useQuery(aboutQuery);
