import { priceOf } from '@concierge/rules/typed';
import { useWatch } from 'react-hook-form';
import { NumberField } from '../../../components/form';
import { useFormat } from '../../../hooks/useFormat';
import { joined } from '../kinds/shared';

/** Echoes the price as guests will read it, since a zero too many is easy to miss in rupiah. */
export function PriceField({ hint, ...props }) {
  const format = useFormat();
  const price = useWatch({ control: props.control, name: props.name });
  const echo = price > 0 && Number.isInteger(price) && format.money(price);
  return <NumberField numberOf={priceOf} hint={joined(echo, hint)} {...props} />;
}
