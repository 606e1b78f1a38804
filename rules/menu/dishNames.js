/** A dish's name, with its section where its outlet has another of that name: "Latte (Iced)". */
export function distinctName({ id, outletId, name, section }, items) {
  const lowerName = name.toLowerCase();
  const isNamesake = (other) =>
    other.outletId === outletId && other.id !== id && other.name.toLowerCase() === lowerName;
  return section && items.some(isNamesake) ? `${name} (${section})` : name;
}
