/** What staff did to a record, oldest first, as `[staffId, action, details]`. */
export const actionsOn = async ({ db }, recordId) =>
  (
    await db
      .selectFrom('staffActions')
      .selectAll()
      .where('recordId', '=', recordId)
      .orderBy('position')
      .execute()
  ).map(({ staffId, action, details }) => [staffId, action, details]);
