import { buttonWith } from './index.js';

export const confirmButton = (page) => buttonWith(page, /^Book .+\d\d:\d\d/);

export async function chooseTime(resort, who, path, resource, time, options) {
  const page = await resort.open(who, { path, ...options });
  await buttonWith(page, resource).click();
  await buttonWith(page, time).click();
  return page;
}
