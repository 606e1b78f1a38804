import { randomUUID } from 'node:crypto';

import { picture } from '../../server/test/support/pictures.js';
import { button, expect } from './index.js';

export const bubbles = (page) => page.getByRole('log');
export const composer = (page) => page.getByRole('textbox', { name: 'Message' });

export async function type(page, text) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
  await expect(bubbles(page).getByText(text, { exact: true })).toBeVisible();
}

export async function post(resort, who, path, fields) {
  const client = await resort.as(who);
  return (await client.post(path, { clientId: randomUUID(), ...fields }).expect(201)).body;
}

export const write = (resort, who, body, department = 'front') =>
  post(resort, who, '/messages', { department, body });
export const reply = (resort, { threadId }, body) =>
  post(resort, 'front', '/messages', { threadId, body });

export async function storedBodies(resort) {
  const rows = await resort.db.selectFrom('messages').select('body').orderBy('position').execute();
  return rows.map(({ body }) => body);
}

export async function attach(page, buffer) {
  await button(page, 'Add a photo').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from your photos').click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export const sidewaysPhoto = () =>
  picture(2400, 1800).withMetadata({ orientation: 6 }).jpeg().toBuffer();

export const shownSize = (page) =>
  page
    .getByRole('img', { name: 'Photo' })
    .first()
    .evaluate((image) => [image.naturalWidth, image.naturalHeight]);
