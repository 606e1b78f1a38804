import * as areas from './areas.js';

/** Every HTTP route and socket event. docs/develop/adding-a-feature.md describes an entry. */
export const routes = Object.values(areas)
  .flat()
  .map((entry) => {
    const [method, path] = entry.route.split(' ');
    return { ...entry, method, path };
  });
