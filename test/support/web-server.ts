import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { buildControlServer } from '../../dev/server/control-server';
import { WEB_BUILD_DIRECTORY } from './web-build';

/** Serves the web build, pointed at `stack`, so that one build can serve several stacks. */
export async function startWebServer(stack) {
  const controlServer = await buildControlServer(stack.db, stack.mail, stack.model);
  const devPageUrl = await controlServer.listen({ host: '127.0.0.1', port: 0 });
  const html = await readFile(join(WEB_BUILD_DIRECTORY, 'index.html'), 'utf8');
  const scriptsByPath = new Map();
  for (const [, path] of html.matchAll(/<script src="([^"]+)"/g)) {
    const source = await readFile(join(WEB_BUILD_DIRECTORY, path), 'utf8');
    scriptsByPath.set(
      path,
      Buffer.from(
        source
          .replaceAll('API_URL_PLACEHOLDER', stack.url)
          .replaceAll('DEV_PAGE_URL_PLACEHOLDER', devPageUrl),
      ),
    );
  }

  const serveStaticFile = sirv(WEB_BUILD_DIRECTORY, { single: true });
  const server = createServer((request, response) => {
    const script = scriptsByPath.get(request.url);
    if (script)
      response
        .writeHead(200, { 'content-type': 'text/javascript', 'cache-control': 'max-age=3600' })
        .end(script);
    else serveStaticFile(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      server.close().closeAllConnections();
      await controlServer.close();
    },
  };
}

/** Stores `session` as a completed sign-in would. The next navigation opens the app signed in. */
export async function storeSession(page, webUrl, session) {
  await page.goto(`${webUrl}/metadata.json`);
  await page.evaluate(({ token, user }) => {
    localStorage.setItem('renolark.token', token);
    localStorage.setItem('renolark.owner', JSON.stringify(user));
  }, session);
}
