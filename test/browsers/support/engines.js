// Debian's Firefox and WebKit, which Playwright cannot drive. Each gives one window with storage of its own:
// {goto(url), evaluate(expression), click({x, y}), type(text), press(key), close()}.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import puppeteer from 'puppeteer-core';
import { freePort } from '../../../scripts/lib/freePort.js';
import { findFirefox } from '../../../scripts/lib/programs.js';
import { until } from './until.js';

const WEBDRIVER_KEYS = { Enter: '\uE007', Backspace: '\uE003' };

export async function firefox({ width, height }) {
  const browser = await puppeteer.launch({
    browser: 'firefox',
    executablePath: findFirefox(),
    defaultViewport: { width, height },
  });
  const page = await browser.newPage();
  return {
    goto: url => page.goto(url),
    evaluate: expression => page.evaluate(expression),
    click: ({ x, y }) => page.mouse.click(x, y),
    type: text => page.keyboard.type(text),
    press: key => page.keyboard.press(key),
    screenshot: () => page.screenshot(),
    close: () => browser.close(),
  };
}

// WebKitGTK has no headless mode. Xvfb picks a free display, and writes its number.
async function startDisplay() {
  const display = spawn(
    'Xvfb',
    ['-displayfd', '1', '-nolisten', 'tcp', '-screen', '0', '1600x1200x24'],
    { stdio: ['ignore', 'pipe', 'ignore'] },
  );
  const [number] = await once(display.stdout, 'data');
  return { display, name: `:${Number(number)}` };
}

export async function webkit({ width, height }) {
  const { display, name } = await startDisplay();
  const port = await freePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], {
    env: { ...process.env, DISPLAY: name },
    stdio: 'ignore',
  });
  // Ending the session would wait on an unsaved form's question. The browser goes with its display.
  function close() {
    process.off('exit', close);
    driver.kill();
    display.kill();
  }
  process.once('exit', close);

  async function send(method, path, body) {
    const reply = await fetch(`http://127.0.0.1:${port}${path}`, {
      method,
      body: JSON.stringify(body),
    });
    const { value } = await reply.json();
    assert.ok(reply.ok, `${path}: ${value?.error} ${value?.message}`);
    return value;
  }
  await until('WebKit’s driver', () => send('GET', '/status'));
  const { sessionId } = await send('POST', '/session', { capabilities: {} });
  const session = `/session/${sessionId}`;
  const post = (path, body) => send('POST', session + path, body);
  const evaluate = expression =>
    post('/execute/sync', { script: `return ${expression}`, args: [] });
  const type = text =>
    post('/actions', {
      actions: [
        {
          id: 'keyboard',
          type: 'key',
          actions: [...text].flatMap(value => [
            { type: 'keyDown', value },
            { type: 'keyUp', value },
          ]),
        },
      ],
    });
  await post('/window/rect', { width, height });

  return {
    goto: url => post('/url', { url }),
    evaluate,
    click: point =>
      post('/actions', {
        actions: [
          {
            id: 'mouse',
            type: 'pointer',
            actions: [
              { type: 'pointerMove', duration: 0, ...point },
              { type: 'pointerDown', button: 0 },
              { type: 'pointerUp', button: 0 },
            ],
          },
        ],
      }),
    type,
    press: key => type(WEBDRIVER_KEYS[key]),
    screenshot: async () =>
      Buffer.from(await send('GET', `${session}/screenshot`), 'base64'),
    close,
  };
}
