/** Sends a file, given as bytes or as lines of text, to an import. */
function send(client, path, file, options = {}) {
  const bytes = Buffer.isBuffer(file) ? file : Buffer.from(file.join('\n'));
  return client.post(path).field(options).attach('file', bytes, 'upload');
}

/** An admin's imports of one kind. Each resolves with the report. */
export async function importer(resort, kind) {
  const admin = await resort.as('admin');
  const path = `/staff/imports/${kind}`;
  return {
    admin,
    send: (file, options) => send(admin, path, file, options),
    preview: async (file, options) =>
      (await send(admin, `${path}/preview`, file, options).expect(200)).body,
    apply: async (file, options) => (await send(admin, path, file, options).expect(200)).body,

    /** The `[row, column, code]` of each problem that made the import refuse. */
    async problems(file, options) {
      const { body } = await send(admin, path, file, options).expect(400);
      return body.report.problems.map(({ row, column, code }) => [row, column, code]);
    },
  };
}
