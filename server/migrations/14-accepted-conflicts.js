// A ticket now records whether the guest accepted an allergen or only a trace of it.

function toAcceptance(confirmation, dishes) {
  const [lineId, guestId, need] = confirmation.split(' ');
  const allergen = need.replace('allergy_', '');
  const foods = ['peanuts', 'tree_nuts'].includes(allergen) ? [allergen, 'nuts'] : [allergen];
  const traceOnly = !foods.some((food) => dishes[lineId]?.tags.includes(`contains_${food}`));
  return { lineId, guestId, need, traceOnly };
}

const upgraded = ({ people, dishes, confirmed }) => ({
  people,
  dishes: Object.fromEntries(
    Object.entries(dishes).map(([lineId, dish]) => [lineId, { ...dish, words: [] }]),
  ),
  accepted: confirmed.map((confirmation) => toAcceptance(confirmation, dishes)),
});

export async function up(db) {
  const tickets = await db
    .selectFrom('tickets')
    .select(['id', 'dietarySeen'])
    .where('dietarySeen', 'is not', null)
    .execute();
  for (const { id, dietarySeen } of tickets) {
    await db
      .updateTable('tickets')
      .set({ dietarySeen: upgraded(dietarySeen) })
      .where('id', '=', id)
      .execute();
  }
}
