import { fileURLToPath } from 'node:url';

// The relative path is the same from src/ and from the bundles in dist/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
