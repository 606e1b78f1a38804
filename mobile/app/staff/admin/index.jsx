export { CatalogueScreen as default } from '../../../src/screens/catalogue/CatalogueScreen';
