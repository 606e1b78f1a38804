// What a route's `allow` may be. Whose record it is, the controller checks.

/** These routes, each open to `role`. */
export const allowing = (role, routes) => routes.map((route) => ({ allow: role, ...route }));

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
