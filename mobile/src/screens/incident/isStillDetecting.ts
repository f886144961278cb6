import type { Device } from '@vakta/core';

export function isStillDetecting({ kind, open }: Device): boolean {
  return open && (kind === 'smoke' || kind === 'water');
}
