import { PAST_STAYS_LISTED, searchStays } from '@concierge/rules/stays/search';
import { useState } from 'react';
import { useStays } from '../../api/stays';
import { useFormat } from '../../hooks/useFormat';
import { inDeskOrder, VIEWS } from './stayViews';

/**
 * The stays of one view that match `search`. Only the latest past stays are held here, so while
 * older ones may match, `searchOlder` asks the server.
 */
export function useStayList(view, search) {
  const today = useFormat().today();
  const [askedOfServer, setAskedOfServer] = useState(null);
  const past = view === 'past';
  const isServerSearch = past && search === askedOfServer;
  const query = useStays({ ...(past && { past }), ...(isServerSearch && { search }) });
  const mayBeOlder =
    past && !isServerSearch && search !== '' && query.data?.length === PAST_STAYS_LISTED;
  const found = searchStays(query.data ?? [], search).filter((stay) => VIEWS[view](stay, today));

  return {
    query,
    stays: past ? found : inDeskOrder(found, today),
    searchOlder: mayBeOlder ? () => setAskedOfServer(search) : null,
  };
}
