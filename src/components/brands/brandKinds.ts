import type {BrandKind} from '../../api/generated';

export const BRAND_KIND_LABELS: Record<BrandKind, string> = {
  series: 'Party series',
  collective: 'Collective',
  label: 'Label',
};
