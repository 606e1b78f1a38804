/** Says who has a message now, or who passed it on. Nothing for one that was never passed. */
export function passing(t, { passedTo, passedFrom }) {
  const other = passedTo ?? passedFrom;
  if (!other) return null;
  const department = t(`common.departments.${other}`);
  return t(passedTo ? 'messages.passedTo' : 'messages.passedFrom', { department });
}
