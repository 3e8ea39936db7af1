// The part of Playwright's locator that the main job uses. Ivya is Playwright's own selector engine.
import { setTimeout as pause } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { getByLabelSelector, getByRoleSelector, getByTextSelector } from 'ivya';
import { until } from './until.js';

// The app ignores a second tap that comes at once in the same place.
const DOUBLE_TAP = { ms: 600, px: 40 };

export default class Locator {
  constructor(window, selector = 'body') {
    Object.assign(this, { window, selector });
  }

  locator = step => new Locator(this.window, `${this.selector} >> ${step}`);
  getByRole = (...args) => this.locator(getByRoleSelector(...args));
  getByLabel = (...args) => this.locator(getByLabelSelector(...args));
  getByText = (...args) => this.locator(getByTextSelector(...args));
  first = () => this.locator('nth=0');
  last = () => this.locator('nth=-1');
  and = other => this.locator(`internal:and=${JSON.stringify(other.selector)}`);
  filter = ({ hasText, visible }) =>
    this.locator(
      hasText
        ? getByTextSelector(hasText).replace('text', 'has-text')
        : `visible=${visible}`,
    );

  #ask(action, ...args) {
    const given = JSON.stringify([this.selector, ...args]);
    return this.window.evaluate(`probe.${action}(...${given})`);
  }

  allInnerTexts = () => this.#ask('texts');

  waitFor({ state = 'visible' } = {}) {
    const shown = this.filter({ visible: true });
    return until(`${this.selector} to be ${state}`, async () => {
      const { length } = await shown.allInnerTexts();
      return state === 'visible' ? length > 0 : length === 0;
    });
  }

  // Once it has stopped moving.
  async click() {
    let last;
    await until(`${this.selector} to take a click`, async () => {
      const before = last;
      last = await this.#ask('target');
      return last && isDeepStrictEqual(last, before);
    });
    const { x, y } = this.window.lastClick ?? {};
    if (Math.hypot(last.x - x, last.y - y) < DOUBLE_TAP.px)
      await pause(DOUBLE_TAP.ms);
    this.window.lastClick = last;
    await this.window.click(last);
  }

  async fill(text) {
    const state = await until(this.selector, () => this.#ask('fill', text));
    if (state !== 'focused') return;
    await (text ? this.window.type(text) : this.window.press('Backspace'));
  }

  selectOption = option =>
    until(this.selector, () => this.#ask('select', option));
}
