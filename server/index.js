import { buildApp } from './app.js';
import { loadConfig } from './config.js';
import { ConfigError } from './errors.js';

async function startServer() {
  const config = loadConfig(process.env);
  const app = await buildApp(config);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => app.close());
  }
  await app.listen({ host: config.host, port: config.port });
}

startServer().catch((error) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
});
