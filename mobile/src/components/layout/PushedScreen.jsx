import { PushedPage } from './PushedPage';
import { ScreenBody } from './ScreenBody';

/** A PushedPage that can hold a `list`. Screens before sign-in do without, and so load no list library. */
export const PushedScreen = (props) => <PushedPage Body={ScreenBody} {...props} />;
