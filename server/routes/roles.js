// What a route's `allow` may be. Whose record it is, the controller checks.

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
