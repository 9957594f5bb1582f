import {QueryClient} from '@tanstack/react-query';

/** Look-ups are always tried, never repeated unasked, and forgotten once no screen shows them. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0, refetchOnWindowFocus: false, structuralSharing: false},
    // One that outlives its screen is looked at this often until it ends, so zero would spin.
    mutations: {networkMode: 'always', gcTime: 1000},
  },
});
