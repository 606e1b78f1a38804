// What a route's `allow` may be. Whose record it is, the controller checks.

/** Needs no token; any that is sent is not read. */
export const anyone = () => true;

/** Needs no token, but `actor` is set when a good one is sent, and `signInRefusal` when not. */
export const anyoneOrSignedIn = () => true;

export const signedIn = () => true;

export const guests = (actor) => actor.type === 'guest';

export const staff = (actor) => actor.type === 'staff';

export const admins = (actor) => staff(actor) && actor.isAdmin;

export const departments =
  (...names) =>
  (actor) =>
    staff(actor) && names.includes(actor.department);

export const either =
  (...roles) =>
  (actor) =>
    roles.some((role) => role(actor));

export const frontDesk = either(departments('front'), admins);
