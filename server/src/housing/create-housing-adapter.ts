import type { HousingAdapter, HousingAdapterOptions } from './housing-adapter';
import { RestAdapter } from './rest/rest-adapter';
import { StarRezAdapter } from './starrez/starrez-adapter';

export function createHousingAdapter({
  config,
  ...options
}: HousingAdapterOptions): HousingAdapter {
  switch (config.adapter) {
    case 'rest':
      return new RestAdapter({ config, ...options });
    case 'starrez':
      return new StarRezAdapter({ config, ...options });
  }
}
