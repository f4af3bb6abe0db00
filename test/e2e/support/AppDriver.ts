import { expect, type Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';

/** Uses the app through its screens, as a person would. */
export class AppDriver {
  constructor(readonly page: Page) {}

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  tap(name: string | RegExp) {
    return this.button(name).click();
  }

  hold(name: string | RegExp) {
    return this.button(name).click({ delay: 700 });
  }

  toggle(name: string) {
    return this.page.getByRole('switch', { name }).last().click();
  }

  /** Picks the option of a choice whose label starts so. */
  choose(label: string) {
    return this.page
      .getByRole('radio', { name: new RegExp(`^${label}`) })
      .last()
      .click();
  }

  type(label: string, text: string) {
    return this.page.getByLabel(label, { exact: true }).last().fill(text);
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  async pick(files: string[], source = 'Device files') {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(source)]);
    await chooser.setFiles(files);
  }

  /** Drags a picked file by its grip, setting off before the next frame, as a quick finger does. */
  async dragAbove(name: string, other: string) {
    const { mouse } = this.page;
    const grip = (file: string) => this.page.getByTestId(`drag ${file}`);
    const boxOf = async (file: string) => (await grip(file).boundingBox())!;
    // The list takes no drag until it has measured its rows, and nothing shows when that is.
    await expect(async () => {
      await mouse.up();
      await grip(name).hover();
      const [from, to] = [await boxOf(name), await boxOf(other)];
      await Promise.all([mouse.down(), mouse.move(from.x + 20, from.y + 10)]);
      await expect(async () => {
        await mouse.move(to.x + 20, to.y + 30, { steps: 10 });
        await mouse.move(to.x + 20, to.y + 10, { steps: 5 });
        expect((await boxOf(other)).y).toBeGreaterThan((await boxOf(name)).y + 40);
      }).toPass({ timeout: 10_000 });
    }).toPass({ timeout: 60_000 });
    await mouse.up();
  }

  async enterPassword(password: string) {
    await this.type('Password', password);
    await this.tap('Continue');
  }

  /** Taps the tool's primary button, and waits for a successful Result. */
  async run(action: string | RegExp, timeout = 150_000) {
    await this.tap(action);
    await expect(this.page.getByRole('heading', { name: 'Result' })).toBeVisible({ timeout });
    await expect(this.button('Save to device')).toBeVisible();
  }

  /** Takes what Result shows into the next tool. */
  async continueIn(tool: string) {
    await this.tap('Use in another tool');
    await this.page.getByRole('dialog').getByRole('button', { name: tool }).click();
  }

  /** What Share, or another button, hands over. */
  async delivered(action = 'Share') {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(action)]);
    const name = download.suggestedFilename();
    const bytes = readFileSync(await download.path());
    if (!name.endsWith('.zip')) return [{ name, bytes }];
    return Object.entries(unzipSync(bytes)).map(([inner, content]) => ({ name: inner, bytes: Buffer.from(content) }));
  }

  /** The names in a folder of the app's storage. */
  stored(folder: string) {
    return this.page.evaluate((name) => window.device.storage.list(name), folder);
  }

  /** With SCREENSHOTS set to a folder, keeps a picture of the screen in light and in dark. */
  async snap(name: string) {
    if (!process.env.SCREENSHOTS) return;
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({ colorScheme });
      await this.page.waitForTimeout(700);
      await this.page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}-${colorScheme}.png` });
    }
  }
}
