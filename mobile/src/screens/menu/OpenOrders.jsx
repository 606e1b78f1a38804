export function OpenOrders() {
  return null;
}
