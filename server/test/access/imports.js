const forAdmins = { allowed: ['admin'], input: { kind: 'spots' } };
const attach = ['file', Buffer.from('Label,Area\nCabana 1,Pool'), 'spots.csv'];

export const rows = [
  { route: 'POST /staff/imports/:kind/preview', ...forAdmins, attach },
  { route: 'POST /staff/imports/:kind', ...forAdmins, attach },
  { route: 'GET /staff/imports/:kind/template', ...forAdmins },
];
