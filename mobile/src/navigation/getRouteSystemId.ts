export function getRouteSystemId({ params }: { params?: object }): string | undefined {
  return (params as { systemId?: string } | undefined)?.systemId;
}
