import { readdirSync } from 'node:fs';

const areas = await Promise.all(
  readdirSync(new URL('.', import.meta.url))
    .filter((file) => file !== 'index.js')
    .map((file) => import(`./${file}`)),
);

/** Every HTTP route and socket event: the `routes` that the files in this folder export. */
export const routes = areas
  .flatMap((area) => area.routes ?? [])
  .map((entry) => {
    const [method, path] = entry.route.split(' ');
    return { ...entry, method, path };
  });
