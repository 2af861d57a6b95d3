import { expect } from '@playwright/test';
import { Teacher } from '../../../dev/preview/Teacher';

export function toCsv(rows) {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  return [columns, ...rows.map((row) => columns.map((name) => `"${row[name] ?? ''}"`))].join('\n');
}

/** The chores that tests begin with, all done through the screens. */
export class Librarian extends Teacher {
  text(words) {
    return this.page.getByText(words).filter({ visible: true });
  }

  sees(words) {
    return expect(this.text(words).first()).toBeVisible();
  }

  seesNo(words) {
    return expect(this.text(words)).toHaveCount(0);
  }

  seesRow(name) {
    return expect(this.find('button', name)).toBeVisible();
  }

  /** The Library lists exactly these titles, in this order. */
  seesBooks(titles) {
    const rows = this.find('group', 'Books').getByRole('button');
    return expect.poll(() => this.titlesOf(rows)).toEqual(titles);
  }

  /** Lists recycle their rows, so the order on screen is not the order in the page. */
  titlesOf(rows) {
    return rows.evaluateAll((elements) =>
      elements
        .map((element) => ({ box: element.getBoundingClientRect(), name: element.ariaLabel }))
        .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
        .map(({ name }) => name.split(', ')[0]),
    );
  }

  set(controls) {
    return this.page.evaluate((changes) => void Object.assign(window.bookcubby, changes), controls);
  }

  restart() {
    return this.open(this.page.url());
  }

  async showCamera(code) {
    await this.find('button', /^Turn the light/).waitFor();
    await this.page.evaluate((text) => window.bookcubby.scan(text), code);
  }

  /** Types into whatever has the focus, as a Bluetooth or USB scanner does. */
  handScan(code) {
    return this.page.keyboard.type(`${code}\n`);
  }

  async importBooks(rows) {
    await this.goTo('Settings');
    await this.pickFile(/^Import a spreadsheet/, 'books.csv', toCsv(rows));
    await this.tap(/^Import [\d,]+ books?$/);
    await this.sees(/books? imported/);
    await this.tap('Hide message');
  }

  async enroll(...names) {
    await this.goTo('Students');
    await this.tap('Add a class');
    await this.type('Names', names.join('\n'));
    await this.tap(/^Add \d+ students?$/);
    await this.sees(/students? added/);
    await this.tap('Hide message');
  }

  async lend(name, ...isbns) {
    await this.goTo('Circulation');
    await this.tap('Check out');
    await this.tap(name);
    for (const isbn of isbns) await this.enterIsbn(isbn);
    await this.tap(/^Check out \d/);
    await this.sees(`checked out to ${name}`);
    await this.tap('Done');
    await this.tap('Hide message');
  }

  async addShelf(code, { genres = [], capacity = '' } = {}) {
    await this.goTo('Shelves');
    await this.tap('Add Shelf');
    await this.type('Code', code);
    await this.type('Capacity', String(capacity));
    for (const genre of genres) await this.tap(genre, 'checkbox');
    await this.tap('Save shelf');
    await this.seesRow(new RegExp(`^${code},`));
  }

  async openBook(title) {
    await this.goTo('Library');
    await this.tap(new RegExp(`^${title},`));
  }

  async openStudent(name) {
    await this.goTo('Students');
    await this.tap(new RegExp(`^${name}`));
  }

  /** In a book's form, chooses a 12-megapixel photo of one hue. */
  async pickCover(hue = 200) {
    const photo = await this.page.evaluate((degrees) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
      const context = canvas.getContext('2d');
      context.fillStyle = `hsl(${degrees} 60% 50%)`;
      context.fillRect(0, 0, 4000, 1800);
      return canvas.toDataURL('image/jpeg').split(',')[1];
    }, hue);
    await this.tap(/^(Add|Change) cover$/);
    await this.pickFile('Choose from photo library', 'photo.jpg', Buffer.from(photo, 'base64'));
  }

  /** The bytes of each file that the app keeps. */
  async storedFiles() {
    const contents = await this.page.evaluate(async () => {
      const done = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await done(indexedDB.open('bookcubby-files'));
      const blobs = await done(database.transaction('files').objectStore('files').getAll());
      return Promise.all(blobs.map(async (blob) => [...new Uint8Array(await blob.arrayBuffer())]));
    });
    return contents.map((bytes) => Buffer.from(bytes)).sort(Buffer.compare);
  }
}
