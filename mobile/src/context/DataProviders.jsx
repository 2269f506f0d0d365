import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';

import { launch } from '../api/lifecycle';
import { queryClient } from '../api/queryClient';
import { AccountProvider } from './account';

export function DataProviders({ children }) {
  useEffect(() => launch(), []);

  return (
    <QueryClientProvider client={queryClient}>
      <AccountProvider>{children}</AccountProvider>
    </QueryClientProvider>
  );
}
