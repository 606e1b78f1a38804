/** Arrays and objects go to `json` columns; bytes and scalars go as they are. */
export const toColumnValue = (value) =>
  typeof value === 'object' && value !== null && !ArrayBuffer.isView(value)
    ? JSON.stringify(value)
    : value;
