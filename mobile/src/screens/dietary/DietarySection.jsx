export function DietarySection() {
  return null;
}
