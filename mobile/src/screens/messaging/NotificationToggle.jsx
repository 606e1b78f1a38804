export function NotificationToggle() {
  return null;
}
