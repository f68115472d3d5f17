import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { offerSchema } from '../../services/billing';
import { useServices } from '../data/useServices';

export function useOffers() {
  const { billing } = useServices();
  const [selectedId, selectOffer] = useState(null);
  const {
    data: offers,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['billing', 'offers'],
    queryFn: async () => (await billing.getOffers()).map((offer) => offerSchema.parse(offer)),
    enabled: Boolean(billing),
  });

  return {
    offers,
    selectedOffer: offers?.find(({ id }) => id === selectedId) ?? offers?.[0],
    selectOffer,
    hasFailed: offers ? offers.length === 0 : isError,
    reload: refetch,
  };
}
