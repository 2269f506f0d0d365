import { lazyPart } from '../../services/lazyPart';

export const useSignedInPart = lazyPart(() => import('../signedIn'));

/** The root layout shows none of these before the part is here. */
export const signedInScreen = (name) =>
  function SignedInScreen() {
    const Screen = useSignedInPart().part[name];
    return <Screen />;
  };
