const TIMEOUT_MS = 15_000;

/** The built app has none. scripts/web/strings.js writes a file for each language. */
export const stringsAtStart = __DEV__ ? require('./bundled').bundled : {};

async function download(language, version) {
  const address = `/app/strings/${language}.json?${version}`;
  return (await fetch(address, { signal: AbortSignal.timeout(TIMEOUT_MS) }).then(requireOk)).json();
}

function requireOk(response) {
  if (!response.ok) throw new Error(`The strings could not be fetched (${response.status})`);
  return response;
}

// Not in IndexedDB, whose answer would wait behind the app's start, and hold up the download.
function readSaved(key) {
  try {
    return JSON.parse(localStorage.getItem(key));
  } catch {
    return null;
  }
}

const save = async (key, strings) => localStorage.setItem(key, JSON.stringify(strings));

/** Fetched once for each release and then kept. With no connection, an earlier release's will do. */
export async function fetchStrings(language) {
  const key = `strings.${language}`;
  const version = document.querySelector('meta[name=strings]').content;
  const saved = readSaved(key);
  if (saved?.version === version) return saved.areas;

  try {
    const areas = await download(language, version);
    save(key, { version, areas }).catch(() => {});
    return areas;
  } catch (cause) {
    if (saved) return saved.areas;
    throw Object.assign(new Error(), { cause, status: 0, error: 'offline' });
  }
}
