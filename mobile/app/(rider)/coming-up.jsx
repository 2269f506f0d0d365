import { signedInScreen } from '../../src/screens/shell/signedInPart';

export default signedInScreen('ComingUpScreen');
