import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { Router } from 'express';

const CONSOLE_DIRECTORY = fileURLToPath(new URL('../console', import.meta.url));

/** Bundles and serves the simulator console, which embeds the app at `appUrl`. */
export async function createConsoleRouter(appUrl: string | null): Promise<Router> {
  const { outputFiles } = await build({
    absWorkingDir: CONSOLE_DIRECTORY,
    entryPoints: ['main.tsx', 'console.css'],
    outdir: 'dist',
    bundle: true,
    write: false,
    jsx: 'automatic',
    tsconfigRaw: {},
    loader: { '.ttf': 'file' },
    define: { APP_URL: JSON.stringify(appUrl) },
  });
  const router = Router().get('/', (_request, response) =>
    response.sendFile('index.html', { root: CONSOLE_DIRECTORY }),
  );
  for (const { path, contents } of outputFiles) {
    const fileName = basename(path);
    router.get(`/console/${fileName}`, (_request, response) =>
      response.type(fileName).send(Buffer.from(contents)),
    );
  }
  return router;
}
