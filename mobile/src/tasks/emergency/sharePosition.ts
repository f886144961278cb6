import { incidentsApi, type IncidentKey } from '../../api/incidentsApi';
import type { AppRuntime } from '../../appRuntime';

/** Attaches the phone's position to an emergency. Rejects without a position or a connection. */
export async function sharePosition(
  { store, services }: AppRuntime,
  incidentKey: IncidentKey,
): Promise<void> {
  const position = await services.location.getCurrentPosition();
  await store
    .dispatch(
      incidentsApi.endpoints.setIncidentPosition.initiate(
        { ...incidentKey, position },
        { track: false },
      ),
    )
    .unwrap();
}
