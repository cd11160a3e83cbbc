import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {
  createBrand,
  getBrand,
  listBrandEvents,
  listOwnedBrands,
  updateBrand,
  type BrandCreate,
  type BrandDetail,
  type Period,
} from './generated';
import {invalidateResources} from './queryClient';
import {queryKeys} from './queryKeys';
import {MAX_PAGE_SIZE, usePagedQuery} from './usePagedQuery';

export function useBrand(brandId: string) {
  return useQuery({
    queryKey: queryKeys.brands.detail(brandId),
    queryFn: ({signal}) => getBrand(brandId, {signal}),
  });
}

export function useBrandEvents(brandId: string, period: Period) {
  return usePagedQuery({
    queryKey: queryKeys.brands.part(brandId, 'events', {period}),
    fetchPage: (cursor, signal) =>
      listBrandEvents(brandId, {period, cursor}, {signal}),
  });
}

export function useOwnedBrands() {
  return useQuery({
    queryKey: queryKeys.brands.list({isOwned: true}),
    queryFn: async ({signal}) =>
      (await listOwnedBrands({limit: MAX_PAGE_SIZE}, {signal})).items,
  });
}

interface BrandSubmission {
  brand: BrandCreate & {id: string};
  isNew: boolean;
  /** An earlier attempt may have created the brand with other values. */
  isRetry: boolean;
}

/** `onSaved` is called even when the caller has unmounted. */
export function useSaveBrand(onSaved: (brand: BrandDetail) => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({brand, isNew, isRetry}: BrandSubmission) => {
      const createdBrand = isNew ? await createBrand(brand) : null;
      return createdBrand && !isRetry
        ? createdBrand
        : updateBrand(brand.id, brand);
    },
    onSuccess: brand => {
      queryClient.setQueryData(queryKeys.brands.detail(brand.id), brand);
      invalidateResources(queryClient, [
        'brands',
        'events',
        'promoterEvents',
        'search',
      ]);
      onSaved(brand);
    },
  });
}
