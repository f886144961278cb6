export function ActiveIncidentBanners() {
  return null;
}
