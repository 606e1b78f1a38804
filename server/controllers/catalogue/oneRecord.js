import { allRows, findRow } from '../../models/rows.js';
import { found } from '../../refusal.js';
import { Created, once, transaction } from '../transaction.js';
import { withTranslations } from '../translations/texts.js';

// The controllers behind the one list and the one form. `save` comes from `recordSaver`.

export const listOf = (table) => async (ctx) => ({
  [table]: await withTranslations(ctx.db, table, await allRows(ctx.db, table)),
});

export const createIn = (table, save) =>
  once(`${table}.create`, {
    async work(tx, fields) {
      const [record] = await save(tx, [{ ...fields, id: undefined }]);
      return new Created(record);
    },
    reload: async ({ db }, id) =>
      (await withTranslations(db, table, [await findRow(db, table, id)]))[0],
  });

export const editIn = (table, save) =>
  transaction(async (tx, edit) => {
    found(await findRow(tx.db, table, edit.id));
    const [record] = await save(tx, [edit]);
    return record;
  });
