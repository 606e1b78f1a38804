// Joins the saved queries, the socket and the outbox to the session, and to the device's state.
import { AppState } from 'react-native';
import { isKnownOnline, useConnection } from '../../stores/connection';
import { closeOutbox, openOutbox, outbox } from '../../stores/outbox';
import '../../stores/personalStore';
import { currentPerson, onSessionChange } from '../../stores/session';
import { api } from '../client';
import { closeSocket, openSocketFor, wakeSocket } from '../live';
import { outboxKinds } from '../outbox';
import { forgetQueries, restoreQueries } from '../savedQueries';
import { eventHandlers } from './events';

let latestCheck;

function doubtSession() {
  latestCheck = null;
  useConnection.setState({ sessionInDoubt: true });
}

const forgetDoubt = () => useConnection.setState({ sessionInDoubt: false });

/** Any answer ends the doubt, as does none at all. A revoked session stays covered while it closes. */
async function settleDoubt() {
  const check = (latestCheck = api.get('/auth/session').catch((error) => error));
  const { status } = await check;
  if (check === latestCheck && status !== 401) forgetDoubt();
}

// The cache opens first, because the other two write into it.
onSessionChange({ open: restoreQueries, close: forgetQueries });
onSessionChange({ open: (person) => openOutbox(person, outboxKinds), close: closeOutbox });
onSessionChange({ open: (person) => openSocketFor(person, eventHandlers), close: closeSocket });
onSessionChange({
  open({ role }) {
    if (role !== 'guest') return;
    doubtSession();
    settleDoubt();
  },
  close: forgetDoubt,
});

function catchUp() {
  wakeSocket();
  outbox.wake();
}

useConnection.subscribe((now, before) => isKnownOnline(now) && !isKnownOnline(before) && catchUp());
AppState.addEventListener('change', (state) => {
  const isGuest = currentPerson()?.role === 'guest';
  // Covered on leaving, since the first frame on return is drawn before any code runs.
  if (isGuest && state === 'background') doubtSession();
  if (isGuest && state === 'active') settleDoubt();
  if (state === 'active') catchUp();
});
