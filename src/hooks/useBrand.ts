import { DEFAULT_BRAND_COLOR } from '@clubroom/domain';
import { selectBrand } from '../reducers/publicSettings.reducer';
import { useAppSelector } from './useAppStore';
import { useServices } from './useServices';

export interface DisplayedBrand {
  name: string;
  color: string;
  logoUri: string | null;
}

/** Returns the organization's brand, or the build's name until the first one has been received. */
export function useBrand(): DisplayedBrand {
  const { organizationName, linkBaseUrl } = useServices().config;
  const brand = useAppSelector(selectBrand);
  return {
    name: brand?.name ?? organizationName,
    color: brand?.color ?? DEFAULT_BRAND_COLOR,
    logoUri: brand?.logoPath ? linkBaseUrl + brand.logoPath : null,
  };
}
