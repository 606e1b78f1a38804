import { useConnection } from '../../stores/connection';
import { api } from '../client';

let latestCheck;

export function doubtSession() {
  latestCheck = null;
  useConnection.setState({ sessionInDoubt: true });
}

export const forgetDoubt = () => useConnection.setState({ sessionInDoubt: false });

/** Any answer ends the doubt, as does none at all. A revoked session stays covered while it closes. */
export async function settleDoubt() {
  const check = (latestCheck = api.get('/auth/session').catch((error) => error));
  const { status } = await check;
  if (check === latestCheck && status !== 401) forgetDoubt();
}
