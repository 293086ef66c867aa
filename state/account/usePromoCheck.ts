import { useQuery } from '@tanstack/react-query';
import { checkPromo, type PromoCheck } from '../../core/api/account';
import { useServices } from '../services';

/** What a code would give. It is only a preview: the server judges the code again at sign-up. */
export function usePromoCheck(code: string): PromoCheck | undefined {
  const { api, billing } = useServices();
  return useQuery({
    queryKey: [checkPromo.path, code],
    queryFn: () => billing?.checkPromo(code) ?? api.call(checkPromo, { body: { code } }),
    enabled: code !== '',
  }).data;
}
