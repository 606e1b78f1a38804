/**
 * The versions of something that the app saves. `migrations[0]` turns data of `firstVersion` into
 * the next version's, and so on: to change the format, add one at the end.
 */
export const savedFormat = ({ firstVersion, migrations }) => ({
  version: firstVersion + migrations.length,

  /** Null for what a newer app saved, which this one cannot read. */
  upgrade(data, version) {
    if (version > firstVersion + migrations.length) return null;
    return migrations.slice(version - firstVersion).reduce((older, step) => step(older), data);
  },
});
