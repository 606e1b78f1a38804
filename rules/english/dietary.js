export const dietary = {
  too_many_notes: 'There are too many notes to add another. Please shorten them',
  too_many_allergies: 'There are too many allergies to list. Please use the note',
  unknown_need: 'This is not a known need',
  note_too_long: 'Keep the note to {{most}} characters',
  only_foods: 'Name only the foods here, and put the rest in the note',
  contradicting_tags: 'It can’t be marked both “{{claim, tag}}” and “{{tag, tag}}”',
  already_on_stay: '{{name}} is already on your stay',
};
