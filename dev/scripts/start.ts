import { buildDevServer } from '../host/devServer';
import { serverPortBeside } from '../host/ports';
import { ownGuidebook, publishInto, sampleGuidebook, terminal } from './content';
import { startExpo } from './expo';
import { cachePath } from './projectPaths';
import { revisedSample } from './revisedSample';

const forPhone = process.argv.includes('--phone');
const appPort = Number(process.env.PORT ?? 8081);

// One folder for every guidebook, so that a change of guidebook is a higher version to the app.
const contentDir = cachePath('content');

function startBundler(): void {
  const audience = forPhone ? ['--dev-client', '--lan'] : ['--web', '--localhost'];
  const bundler = startExpo(['start', 'dev', '--port', String(appPort), ...audience], {
    BROWSER: 'none',
  });
  bundler.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => bundler.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
}

async function start(): Promise<void> {
  let publishing = true;
  const server = await buildDevServer(contentDir);
  server.get('/dev/publishing', () => publishing);
  server.post('/dev/publish', async () => {
    if (ownGuidebook) return publishInto(contentDir, ownGuidebook);
    const { folder, names } = await revisedSample();
    return `${await publishInto(contentDir, folder)} Revised: ${names.join(' and ')}.`;
  });
  await server.listen({
    host: forPhone ? '0.0.0.0' : 'localhost',
    port: serverPortBeside(appPort),
  });
  startBundler();

  terminal.print(await publishInto(contentDir, ownGuidebook || (await sampleGuidebook())));
  publishing = false;
  terminal.print(
    forPhone
      ? `\nFirnspur is ready: open the development build and connect to port ${appPort} of this computer.\n`
      : `\nFirnspur is ready: http://localhost:${appPort}\n`,
  );
}

start().catch((error: Error) => {
  terminal.complain({ en: error.message, de: error.message });
  process.exit(1);
});
