export const WEATHER_CONDITIONS = [
  'Clear',
  'Partly cloudy',
  'Overcast',
  'Fog',
  'Windy',
  'Light rain',
  'Rain',
  'Thunderstorms',
  'Light snow',
  'Snow',
  'Ice',
];

/** The listed condition before the first comma of `weather`, or an empty string. */
export function getWeatherCondition(weather: string): string {
  const firstPart = weather.split(',')[0]?.trim().toLowerCase();
  return WEATHER_CONDITIONS.find((condition) => condition.toLowerCase() === firstPart) ?? '';
}

/** Keeps what the user typed besides the condition, such as a temperature. */
export function setWeatherCondition(weather: string, condition: string): string {
  const details = getWeatherCondition(weather) ? weather.split(',').slice(1).join(',') : weather;
  return [condition, details.trim()].filter(Boolean).join(', ');
}
