/** What the dev server needs from a simulated panel or camera. */
export interface Simulator {
  /**
   * Resolves once the backend has received everything sent so far, and the simulator has handled
   * everything that the backend sent. The result is true if anything was sent since the last call.
   */
  flushMessages(): Promise<boolean>;
  stop(): Promise<void>;
}

export async function stopSimulators(simulators: Map<string, Simulator>): Promise<void> {
  await Promise.all([...simulators.values()].map((simulator) => simulator.stop()));
  simulators.clear();
}
