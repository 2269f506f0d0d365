import { useSavedScope } from '../api/preferences';

const setScope = (scope) => useSavedScope.setState({ scope });

export const useScope = () => ({ scope: useSavedScope().scope, setScope });
