export { OpenOrders } from '../orders/OpenOrders';
