/**
 * Closes each connection after its last response during shutdown. `app.close()` closes only the
 * connections that are idle when it is called, and would wait out the others' keep-alive timeout.
 */
export function registerConnectionDraining(app) {
  let isClosing = false;

  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}
