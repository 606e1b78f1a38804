import pLimit from 'p-limit';
import { create } from 'zustand';
import { secureStorage } from '../services/secureStorage';
import { storage } from '../services/storage';

const SESSION_KEY = 'concierge.session';
const SIGNED_OUT = { token: null, person: null, stayEnded: false };

const useSession = create(() => SIGNED_OUT);
const members = [];
const inTurn = pLimit(1);

export const usePerson = () => useSession((session) => session.person);
export const useStayEnded = () => useSession((session) => session.stayEnded);
export const currentPerson = () => useSession.getState().person;
export const currentToken = () => useSession.getState().token;
export const hasStayEnded = () => useSession.getState().stayEnded;

/** Whatever is saved for a person is saved under a key made here, so that sign-out finds it. */
export const personalKey = (person, name) => `person.${person.id}.${name}`;

// A store that cannot be read or written must not lock anyone in or out.
const forgiving = (step) => new Promise((resolve) => resolve(step())).catch(() => {});

/**
 * Joins the one reset. `open(person)` loads what is theirs before any screen shows, and
 * `close({ wipe })` forgets it; `wipe` is false when they may come back to their unsent things.
 */
export function onSessionChange(member) {
  members.push(member);
  if (currentPerson()) forgiving(() => member.open?.(currentPerson()));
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

async function close({ wipe }) {
  const person = currentPerson();
  if (!person) return;
  useSession.setState(SIGNED_OUT);
  await Promise.all(members.map((member) => forgiving(() => member.close?.({ wipe, person }))));
  if (!wipe) return;
  const theirs = (await storage.keys()).filter((key) => key.startsWith(personalKey(person, '')));
  await Promise.all(theirs.map((key) => storage.removeItem(key)));
}

const readSaved = async () => JSON.parse(await secureStorage.getItem(SESSION_KEY));
const save = (session) => secureStorage.setItem(SESSION_KEY, JSON.stringify(session));

// Another tab may have saved a later session, which this one must leave alone.
const isSaved = async (token) => (await readSaved())?.token === token;

function update(changes) {
  useSession.setState(changes);
  const session = useSession.getState();
  inTurn(async () => (await isSaved(session.token)) && save(session));
}

/** Takes up the saved session. Needs no connection, so the app starts signed in anywhere. */
export const restoreSession = () =>
  inTurn(async () => {
    const saved = await readSaved();
    if (saved?.token === currentToken()) return;
    await close({ wipe: false });
    if (saved?.person) await open(saved);
  });

// A browser's tabs are signed in and out together.
secureStorage.watch(SESSION_KEY, restoreSession);

export const startSession = (reply) =>
  inTurn(async () => {
    const session = { token: reply.token, person: personOf(reply) };
    await close({ wipe: false });
    await save(session);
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

export function endSession({ wipe }) {
  const token = currentToken();
  return inTurn(async () => {
    const forget = async () => (await isSaved(token)) && secureStorage.removeItem(SESSION_KEY);
    await Promise.all([token === currentToken() && close({ wipe }), forget()]);
  });
}
