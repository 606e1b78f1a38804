import { create } from 'zustand';

/**
 * `online`: the resort's server can be reached, which is assumed until it has been `checked`.
 * `live`: its events are arriving.
 * `sessionInDoubt`: the app has just been opened, and the desk may have shut this phone out meanwhile.
 */
export const useConnection = create(() => ({
  online: true,
  checked: false,
  live: false,
  sessionInDoubt: false,
}));

export const isKnownOnline = ({ online, checked, live } = useConnection.getState()) =>
  online && (checked || live);

export const isOnline = () => useConnection.getState().online;
export const useOnline = () => useConnection((connection) => connection.online);
export const useLive = () => useConnection((connection) => connection.live && connection.online);
export const useSessionInDoubt = () =>
  useConnection(({ sessionInDoubt, online }) => sessionInDoubt && online);
