import { mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import QRCode from 'qrcode';
import { runInTransaction } from '../db/transaction';
import { provisionPanel } from '../services/panels/provisionPanel';
import { runCliCommand } from './runCliCommand';

await runCliCommand(async ({ pool, clock }) => {
  const { values } = parseArgs({
    options: { 'output-directory': { type: 'string', default: 'labels' } },
  });
  const outputDirectory = values['output-directory'];
  await mkdir(outputDirectory, { recursive: true });

  // A panel whose label cannot be written is not registered.
  return runInTransaction(pool, async (transaction) => {
    const { serial, secret } = await provisionPanel({ pool: transaction, clock });
    const labelPath = resolve(outputDirectory, `${serial}.png`);
    await QRCode.toFile(labelPath, serial, { errorCorrectionLevel: 'H', scale: 16 });
    return `serial: ${serial}\nsecret: ${secret}\nlabel: ${labelPath}`;
  });
});
