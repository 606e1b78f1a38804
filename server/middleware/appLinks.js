import express from 'express';

const forIos = ({ id, appleTeamId }) => ({
  applinks: { details: [{ appIDs: [`${appleTeamId}.${id}`], components: [{ '/': '/app/*' }] }] },
});

const forAndroid = ({ id, androidCertificates }) => [
  {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: id,
      sha256_cert_fingerprints: androidCertificates,
    },
  },
];

/** Tells phones that the resort's own app may open its printed links. */
export function appLinks(phoneApp) {
  const router = express.Router();
  if (phoneApp.appleTeamId)
    router.get('/apple-app-site-association', (req, res) => res.json(forIos(phoneApp)));
  if (phoneApp.androidCertificates)
    router.get('/assetlinks.json', (req, res) => res.json(forAndroid(phoneApp)));
  return router;
}
