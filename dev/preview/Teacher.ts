import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Works the preview as a teacher would, finding everything by its role and name. */
export class Teacher {
  constructor(readonly page: Page) {}

  /** Looks in the top dialog if one is open, since nothing behind it can be reached. */
  find(role: Role, name: Name): Locator {
    const reachable = this.page.locator('#root, [aria-modal=true]').last();
    return reachable.getByRole(role, { name, exact: true });
  }

  async open(address: string): Promise<void> {
    await this.page.goto(address);
    await this.page.getByRole('heading').first().waitFor({ timeout: 60_000 });
  }

  tap(name: Name, role: Role = 'button'): Promise<void> {
    return this.find(role, name).first().click();
  }

  /** A tab or a segment, whatever count it shows. */
  goTo(tab: string): Promise<void> {
    return this.tap(new RegExp(`^${tab}`), 'tab');
  }

  type(label: Name, text: string): Promise<void> {
    return this.find('textbox', label).or(this.find('searchbox', label)).fill(text);
  }

  async choose(label: Name, option: string): Promise<void> {
    await this.find('combobox', label).selectOption({ label: option });
  }

  async enterIsbn(code: string): Promise<void> {
    await this.type('Type an ISBN', code);
    await this.page.keyboard.press('Enter');
  }

  /** Taps a button that opens a file picker, and picks a file with this name and content. */
  async pickFile(button: Name, name: string, content: string | Buffer): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    });
  }

  /** Taps a button that shares a file, and gives the file. */
  async receiveFile(button: Name): Promise<{ name: string; content: Buffer }> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(button)]);
    const chunks = await (await download.createReadStream()).toArray();
    return { name: download.suggestedFilename(), content: Buffer.concat(chunks) };
  }
}
