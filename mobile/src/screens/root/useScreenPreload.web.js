import { ctx as routeFiles } from 'expo-router/_ctx';
import { useEffect } from 'react';
import { useLive } from '../../stores/connection';

const FOLDERS = { guest: './(guest)/', staff: './staff/' };

/** Fetches this role's screens while there is a signal, so that each still opens without one. */
export function useScreenPreload(role) {
  const live = useLive();
  useEffect(() => {
    if (!live) return;
    const files = routeFiles.keys().filter((file) => file.startsWith(FOLDERS[role]));
    Promise.allSettled(files.map(routeFiles));
  }, [live, role]);
}
