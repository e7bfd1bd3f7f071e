import type { Language } from '@carb-diary/core/text/language';
import { save } from '@carb-diary/server/test/diary-client';
import { expect, type Locator, type Page } from '@playwright/test';
import { sheet, shown } from './app';
import { signIn } from './fixtures';
import type { BuiltServer } from './server';
import { familyIn } from './tour-family';

/** What is done at each stop: an audit, or a picture. It must leave the page as it found it. */
export type AtStop = (name: string, page: Page) => Promise<void>;

/** Labels are given as "English|French", and match the start of a name. */
const starting = (labels: string) => new RegExp(`^(${labels})`);

/** The steps that the tour's legs are written in, for either language. */
export class Guide {
  constructor(
    readonly page: Page,
    readonly server: BuiltServer,
    readonly language: Language,
    private readonly atStop: AtStop,
  ) {}

  get family() {
    return familyIn(this.language);
  }

  say(english: string, french: string) {
    return this.language === 'en' ? english : french;
  }

  /** The control in the open sheet, or else on the screen. A sheet comes last in the page. */
  control(role: Parameters<Page['getByRole']>[0], labels: string) {
    return this.page.getByRole(role, { name: starting(labels) }).last();
  }

  button(labels: string) {
    return this.control('button', labels);
  }

  text(labels: string) {
    return this.page.getByText(starting(labels)).filter({ visible: true }).last();
  }

  part(testId: string) {
    return shown(this.page, testId).first();
  }

  tap(labels: string) {
    return this.button(labels).click();
  }

  type(labels: string, text: string) {
    return this.control('textbox', labels).fill(text);
  }

  openTab(labels: string) {
    return this.control('tab', labels).click();
  }

  back() {
    return this.tap('Back$|Retour$');
  }

  async chooseFile(content: string | Buffer) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('Choose a|Choisir un');
    await (await chooser).setFiles({ name: 'file.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
  }

  /** Stops once `landmark` shows and nothing is loading. */
  async stop(name: string, landmark: Locator) {
    await expect(landmark).toBeVisible();
    await expect(this.control('progressbar', 'Loading|Chargement')).toBeHidden();
    await this.atStop(name, this.page);
  }

  /** Stops at the sheet that is opening, and closes it. */
  async stopAtSheet(name: string, landmark = sheet(this.page)) {
    await this.stop(name, landmark);
    await this.page.keyboard.press('Escape');
    await expect(sheet(this.page)).toBeHidden();
  }

  /** A new administrator's account, which holds the family's diary. */
  async seed() {
    const user = await this.server.createUser('admin', 'camille@example.org');
    const device = await this.server.client.signIn(user);
    const { records, sharedFood } = this.family;
    expect((await save(device, ...records, sharedFood)).status).toBe(200);
    return device;
  }

  /** Signs in to the family's diary, as far as Léa's Meal tab. */
  async arrive() {
    const device = await this.seed();
    await signIn(this.page, device);
    await this.tap('Léa');
    return device;
  }
}
