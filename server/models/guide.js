export const allGuideSections = (db) =>
  db
    .selectFrom('guideSections')
    .select(['id', 'topic', 'title', 'text'])
    .where('archived', '=', false)
    .orderBy('position')
    .execute();
