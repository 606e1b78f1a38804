import { create } from 'zustand';

/** `online`: the resort's server can be reached. `live`: its events are arriving. */
export const useConnection = create(() => ({ online: true, live: false }));

export const isOnline = () => useConnection.getState().online;
export const useOnline = () => useConnection((connection) => connection.online);
export const useLive = () => useConnection((connection) => connection.live && connection.online);
