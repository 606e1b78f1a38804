import { useEffect } from 'react';
import { useSpotLookup } from '../../../api/orders/spots';
import { useCart, useGuest } from '../../../stores/guest';

/** The cart's spot, or null for the villa. A tag known only by its code is looked up. */
export function useCartSpot() {
  const { cart } = useGuest();
  const spot = useCart((state) => state.spot);
  const { data: found, error } = useSpotLookup(spot);
  const isUnchecked = Boolean(spot) && !spot.id;

  useEffect(() => {
    if (isUnchecked && found) cart.deliverTo(found);
  }, [cart, isUnchecked, found]);

  return { spot, isUnchecked, isUnknown: isUnchecked && error?.error === 'tag_not_recognised' };
}
