import { normalizeSerial } from '@vakta/core';
import { releasePanel } from '../services/systems/claims';
import { runCliCommand } from './runCliCommand';

await runCliCommand(async (context) => {
  const serial = normalizeSerial(process.argv.slice(2).join(''));
  if (!serial) {
    throw new Error('expected a panel serial of the form VK-XXXX-XXXX-XXXX-XXXX as the argument');
  }
  const system = await releasePanel(context, serial);
  return `released ${serial} from system ${system.id} (${system.name})`;
});
