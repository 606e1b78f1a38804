// Browsers withhold crypto.randomUUID, which expo-crypto calls, from a page served over plain HTTP.
export { v4 as newId } from 'uuid';
