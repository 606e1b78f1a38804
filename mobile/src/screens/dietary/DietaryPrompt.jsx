export function DietaryPrompt() {
  return null;
}
