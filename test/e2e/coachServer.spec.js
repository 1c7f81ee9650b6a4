import { startCoachServerProcess } from '../support/coachServerProcess.js';
import { startModelStandIn } from '../support/modelStandIn.js';
import { createEntries } from '../support/seedData.js';
import { COACH_CONSENT, expect, test } from './fixtures.js';

// The whole path on loopback: browser, axios client, coach server and a stand-in model endpoint.

let model;
let server;

test.beforeEach(async ({ app, context, previewUrl }) => {
  model = await startModelStandIn({ content: 'Grind **one step** finer.' });
  server = await startCoachServerProcess({
    COACH_MODEL_URL: model.url,
    COACH_MODEL: 'stand-in',
    COACH_CORS_ORIGIN: previewUrl,
  });
  await context.addCookies([{ name: 'visitor', value: 'identifying', url: server.url }]);

  await app.launch({ entries: createEntries(5), documents: COACH_CONSENT });
  await app.tapButton('Dev panel');
  await app.getInput('Real server address').fill(server.url);
  await app.tapButton('Close dev panel');
  await app.openCoach('V60');
});

test.afterEach(async () => {
  await server.stop();
  await model.stop();
});

async function captureCoachRequest(app) {
  const responseEvent = app.page.waitForResponse(
    (response) => response.request().method() === 'POST',
  );
  await app.sendQuestion(' Why is it sour? ');
  return (await responseEvent).request();
}

test("the model's answer reaches the screen as plain text", async ({ app }) => {
  await app.sendQuestion('Why is it sour?');

  await expect(app.getText('Grind one step finer.')).toBeVisible();
  expect(model.requests[0].body.messages.at(-1)).toEqual({
    role: 'user',
    content: 'Why is it sour?',
  });
});

test('the body on the wire is exactly the method name and the question', async ({ app }) => {
  const request = await captureCoachRequest(app);
  expect(request.postData()).toBe('{"method":"V60","question":"Why is it sour?"}');
});

test('the headers on the wire carry no cookie or identifier', async ({ app }) => {
  const headers = await (await captureCoachRequest(app)).allHeaders();

  // A browser sets these itself and does not let a page change them.
  const browserHeader =
    /^(accept-encoding|connection|content-length|host|origin|referer|sec-.*|user-agent)$/;
  const appHeaders = Object.entries(headers).filter(([name]) => !browserHeader.test(name));
  expect(Object.fromEntries(appHeaders)).toEqual({
    accept: 'application/json',
    'accept-language': 'en',
    'content-type': 'application/json',
  });
});

test('with no network, the offline message shows and nothing is counted', async ({
  app,
  context,
}) => {
  await context.setOffline(true);
  await app.sendQuestion('Why is it sour?');

  await expect(app.getText("You're offline — try again when connected")).toBeVisible();
  await expect(app.getText('Asks left today: 3/3')).toBeVisible();
});
