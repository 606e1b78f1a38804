/** The departments that a guest can start a thread with. */
export const MESSAGE_DEPARTMENTS = ['front', 'kitchen', 'spa', 'activities'];

export const DEPARTMENTS = [...MESSAGE_DEPARTMENTS, 'housekeeping'];
