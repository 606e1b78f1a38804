export { Redirect, router, useParams, usePathname } from './router';
export { useFragment } from './useFragment';
