import { useQuery } from '@tanstack/react-query';

import { fetchMyData } from '../../api/accounts';
import { pushPermissionQuery } from '../../api/news';
import { useAction } from '../../hooks/useAction';
import { useChangeMe, useMe } from '../../hooks/useMe';
import { handOverFile } from '../../services/files';

/** One field of the rider's record. A change shows at once, and goes back if it is not saved. */
export function useSetting(name) {
  const me = useMe();
  const change = useChangeMe({ scope: { id: 'settings' } });
  const value = (change.isPending ? change.variables : me)[name];
  return [value, (chosen) => change.mutate({ [name]: chosen })];
}

/** Asked again on each return to the app, which may be from the phone's own settings. */
export function useNotificationsDenied() {
  const { data } = useQuery(pushPermissionQuery);
  return data?.granted === false;
}

export const useDataDownload = () =>
  useAction(async () => {
    const text = JSON.stringify(await fetchMyData(), null, 2);
    await handOverFile({ name: 'ski-buddy-data.json', mimeType: 'application/json', text });
  });
