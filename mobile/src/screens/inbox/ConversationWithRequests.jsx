import { useRequests } from '../../api/requests';
import { Conversation } from '../messages/Conversation';
import { RequestStatus } from '../requests/RequestStatus';

/** A thread in which each message that made a request shows how that request stands. */
export function ConversationWithRequests(props) {
  const { data: requests } = useRequests();

  function renderBadge({ requestId }) {
    const request = requests?.find(({ id }) => id === requestId);
    return request && <RequestStatus status={request.status} />;
  }
  return <Conversation {...props} renderBadge={renderBadge} />;
}
