const Metro = require('metro');
const { WebSocketServer } = require('ws');

const host = '127.0.0.1';
const port = Number(process.env.PORT ?? 8081);

async function serve() {
  const loaded = await Metro.loadConfig({ config: require.resolve('./metro.config') });
  const config = Metro.mergeConfig(loaded, { server: { port } });
  // Expo's client asks for this socket, and logs an error if it is refused.
  const websocketEndpoints = { '/message': new WebSocketServer({ noServer: true }) };
  const { httpServer } = await Metro.runServer(config, { host, websocketEndpoints });
  const address = `http://${host}:${httpServer.address().port}/`;
  console.log(`Bookcubby:         ${address}\nSample classroom:  ${address}?sample`);
}

serve();
