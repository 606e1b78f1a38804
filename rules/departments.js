/** The departments that a guest can write to. */
export const MESSAGE_DEPARTMENTS = ['front', 'kitchen', 'spa', 'activities'];

export const DEPARTMENTS = [...MESSAGE_DEPARTMENTS, 'housekeeping'];
