import type { ComponentType } from 'react';
import type { Forecast } from '../../core/api/forecast';
import type { Outlook } from '../../core/forecast/outlook';
import { useForecast } from '../../state/forecast/useForecast';

export interface ForecastCardProps {
  forecast: Forecast;
  outlook: Outlook;
}

/** A card that appears once there is a forecast. Until then the screen itself says why. */
export function forecastCard(Content: ComponentType<ForecastCardProps>): ComponentType {
  return function ForecastCard() {
    const { data, outlook } = useForecast();
    return data && outlook ? <Content forecast={data} outlook={outlook} /> : null;
  };
}
