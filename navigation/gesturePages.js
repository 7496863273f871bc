// The pages with rows to swipe or drag.
export {CollectionPage} from '../pages/Collections/CollectionPage';
export {FavoritesPage} from '../pages/FavoritesPage';
