import type { ReactNode } from 'react';

import AppIcon, { type IconName } from '../../../components/content/AppIcon';

interface Props {
  weather: string;
}

const ICON_PATTERNS: [RegExp, IconName][] = [
  [/snow|sleet|\bic[ey]\b/i, 'snow-outline'],
  [/storm|thunder/i, 'thunderstorm-outline'],
  [/rain|drizzle|shower/i, 'rainy-outline'],
  [/partly/i, 'partly-sunny-outline'],
  [/cloud|overcast|fog/i, 'cloud-outline'],
  [/clear|sun/i, 'sunny-outline'],
];

export default function WeatherIcon({ weather }: Props): ReactNode {
  const icon = ICON_PATTERNS.find(([pattern]) => pattern.test(weather))?.[1];
  return <AppIcon name={icon ?? 'thermometer-outline'} />;
}
