import type { Product } from '../../core/radar/codes';
import { createDeviceStore } from '../deviceStore';

export const useRadarProduct = createDeviceStore('radar', { product: 'filtered' as Product });
