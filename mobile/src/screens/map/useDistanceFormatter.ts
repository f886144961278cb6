import { useLanguage } from '../../hooks';

export function useDistanceFormatter(): (distanceM: number) => string {
  const language = useLanguage();
  return (distanceM) =>
    distanceM < 1000
      ? `${Math.round(distanceM)}\u00a0m`
      : `${(distanceM / 1000).toLocaleString(language)}\u00a0km`;
}
