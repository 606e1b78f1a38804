import { create } from 'zustand';
import { secureStorage } from '../services/secureStorage';
import { storage } from '../services/storage';

const SESSION_KEY = 'concierge.session';
const SIGNED_OUT = { token: null, person: null, stayEnded: false };

const useSession = create(() => SIGNED_OUT);
const members = [];
let lastChange = Promise.resolve();

export const usePerson = () => useSession((session) => session.person);
export const useStayEnded = () => useSession((session) => session.stayEnded);
export const currentPerson = () => useSession.getState().person;
export const currentToken = () => useSession.getState().token;
export const hasStayEnded = () => useSession.getState().stayEnded;

/** Whatever is saved for a person is saved under a key made here, so that sign-out finds it. */
export const personalKey = (person, name) => `person.${person.id}.${name}`;

/**
 * Joins the one reset. `open(person)` loads what is theirs before any screen shows, and
 * `close({ wipe })` forgets it; `wipe` is false when they may come back to their unsent things.
 */
export function onSessionChange(member) {
  members.push(member);
  if (currentPerson()) member.open?.(currentPerson());
}

// A store that cannot be read or written must not lock anyone in or out.
const forgiving = (step) => new Promise((resolve) => resolve(step())).catch(() => {});

function inTurn(change) {
  const done = lastChange.then(change);
  lastChange = done.catch(() => {});
  return done;
}

function personOf({ guest, staff }) {
  if (guest) return { role: 'guest', id: guest.id, name: guest.name };
  const { id, name, department, isAdmin } = staff;
  return { role: 'staff', id, name, department, isAdmin: Boolean(isAdmin) };
}

async function open({ token, person, stayEnded = false }) {
  useSession.setState({ token, stayEnded });
  // One by one, because opening one member may load more of them.
  for (const member of members) await forgiving(() => member.open?.(person));
  useSession.setState({ person });
}

function update(changes) {
  useSession.setState(changes);
  return inTurn(() => secureStorage.setItem(SESSION_KEY, JSON.stringify(useSession.getState())));
}

/** Needs no connection, so the app starts signed in anywhere on the island. */
export const restoreSession = () =>
  inTurn(async () => {
    const saved = JSON.parse(await secureStorage.getItem(SESSION_KEY));
    if (saved?.person && !currentPerson()) await open(saved);
  });

export const startSession = (reply) =>
  inTurn(async () => {
    const session = { token: reply.token, person: personOf(reply) };
    await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
    await open(session);
  });

export function refreshPerson(reply) {
  const person = personOf(reply);
  const changed = JSON.stringify(person) !== JSON.stringify(currentPerson());
  if (changed && person.id === currentPerson()?.id) update({ person });
}

export function setStayEnded(stayEnded) {
  if (currentPerson() && stayEnded !== hasStayEnded()) update({ stayEnded });
}

export const endSession = ({ wipe }) =>
  inTurn(async () => {
    const person = currentPerson();
    if (!person) return;
    useSession.setState(SIGNED_OUT);
    await Promise.all([
      ...members.map((member) => forgiving(() => member.close?.({ wipe, person }))),
      secureStorage.removeItem(SESSION_KEY),
    ]);
    if (!wipe) return;
    const theirs = (await storage.keys()).filter((key) => key.startsWith(personalKey(person, '')));
    await Promise.all(theirs.map((key) => storage.removeItem(key)));
  });
