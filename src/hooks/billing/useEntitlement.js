import { useQuery } from '@tanstack/react-query';

import { entitlementSchema } from '../../services/billing';
import { useServices } from '../data/useServices';

/** Queries the store for this device's active subscription. The data is null without one. */
export function useEntitlement() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['billing', 'entitlement'],
    queryFn: async () => {
      const entitlement = await billing.getEntitlement();
      return entitlement && entitlementSchema.parse(entitlement);
    },
    enabled: Boolean(billing),
  });
}
