import { createContext, use } from 'react';
import { useStore } from 'zustand';

/** Whom the menu, cart and booking form are for. */
export const GuestContext = createContext(null);

export const useGuest = () => use(GuestContext);

export const useCart = (selector) => useStore(useGuest().cart.store, selector);
