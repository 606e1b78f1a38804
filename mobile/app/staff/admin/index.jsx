export { CatalogueScreen as default } from '../../../src/screens/admin/CatalogueScreen';
