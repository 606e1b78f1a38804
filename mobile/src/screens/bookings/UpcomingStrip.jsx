export function UpcomingStrip() {
  return null;
}
