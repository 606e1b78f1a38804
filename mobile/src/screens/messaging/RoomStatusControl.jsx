export function RoomStatusControl() {
  return null;
}
