import { test as base, expect } from '@playwright/test';
import { Client, uuid } from '../support/client';
import { startProcess, temporaryFolder } from '../support/server-process';

export { expect };

/** The app in a browser, in the words of its user. Screens behind the top one are hidden from these locators. */
export class App {
  name = `Tester ${uuid().slice(0, 6)}`;

  constructor(
    readonly page,
    readonly url: string,
  ) {}

  button = (name) => this.page.getByRole('button', { name, exact: true }).last();
  text = (text) => this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  press = (name) => this.button(name).click();
  tab = (name) => this.page.getByRole('tab', { name }).click();
  choose = (name) => this.page.getByRole('radio', { name }).click();
  open = (path) => this.page.goto(this.url + path);
  api = () => Client.signIn(this.url, this.name);
  expectBalance = (credits) => expect(this.button(new RegExp(`^Balance: ${credits} credits?$`))).toBeVisible();

  get box() {
    return this.page.getByRole('textbox').last();
  }

  async signIn() {
    await this.open('/');
    await this.box.fill(this.name);
    await this.press('Continue with Google');
    await expect(this.page.getByRole('heading', { name: 'Home' })).toBeVisible();
  }

  /** Spends through the API, as the user might have earlier. */
  async spendDownTo(credits) {
    const api = await this.api();
    const [images, chats] = [Math.floor((30 - credits) / 4), (30 - credits) % 4];
    await Promise.all([
      ...Array.from({ length: images }, () => api.image()),
      ...Array.from({ length: chats }, () => api.chat('[demo:echo] Hi')),
    ]);
  }

  async newChat() {
    await this.tab('Chat');
    await this.press('New chat');
  }

  async send(text) {
    await this.box.fill(text);
    await this.press('Send');
  }

  /** The stand-in model answers with the same text. */
  async echo(text) {
    await this.send(`[demo:echo]\n${text}`);
    await expect(this.button('Message options')).toBeVisible();
  }

  async generate(prompt) {
    await this.box.fill(prompt);
    await this.press('Generate · 4 credits');
  }

  async setDemoStore(behaviour) {
    await this.press(/^Demo store/);
    await this.choose(behaviour);
    await expect(this.button(`Demo store, ${behaviour}`)).toBeVisible();
  }
}

export const test = base.extend({
  // The built server with no settings but a privacy link: the demo that `npm start` gives.
  demo: [
    async ({}, provide) => {
      const folder = temporaryFolder();
      const server = await startProcess({ PRIVACY_POLICY_URL: 'https://example.com/privacy' }, folder.path);
      await provide(server);
      await server.stop('SIGKILL');
      folder.remove();
    },
    { scope: 'worker' },
  ],

  async app({ page, demo }, provide) {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => message.text().includes('Content Security Policy') && faults.push(message.text()));
    await provide(new App(page, demo.url));
    expect(faults).toEqual([]);
  },
});
