import { invalid, namingField, parse } from '../refusal.js';

const DEEPEST_NESTING = 12;

function checkStorable(value, field, depth) {
  // PostgreSQL can't store it, and no keyboard types it.
  if (typeof value === 'string' && value.includes('\0')) throw invalid(field, 'null_character');
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return;
  if (depth > DEEPEST_NESTING) throw invalid(field, 'nested_too_deeply');
  for (const key in value) checkStorable(value[key], field ?? key, depth + 1);
}

// Our own wording is fit to show as it is; zod's says nothing without the field's name.
const describe = (issue) => (issue.code === 'custom' ? issue.message : namingField(issue));

/** A route's input: what was sent, overlaid with the path's parameters, through its schema. */
export function readInput(route, sent = {}, params = {}) {
  if (!route.input) return undefined;
  if (typeof sent !== 'object' || sent === null || Array.isArray(sent))
    throw invalid('body', 'not_an_object');
  const input = { ...sent, ...params };
  checkStorable(input, undefined, 1);
  return parse(route.input, input, describe);
}
