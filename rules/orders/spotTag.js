/** The code in a scanned or typed tag: a link that ends in it, or the code alone. Null if neither. */
export function tagCodeIn(text) {
  const path = text.trim().split(/[?#]/)[0].replace(/\/+$/, '');
  const code = path.split('/').at(-1).replace(/\s/g, '').toUpperCase();
  return /^[\w-]{1,40}$/.test(code) ? code : null;
}
