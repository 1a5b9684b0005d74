// Every screen that uses Reanimated or gesture-handler. As one module they are one script on the
// web, which holds those libraries; split up, they would put them into the script that all share.
export { default as AddVenue } from './places/AddVenueScreen';
export { default as Compose } from './posts/ComposeScreen';
export { default as Diner } from './profile/DinerScreen';
export { default as DishForm } from './owners/DishFormScreen';
export { default as EditVenue } from './owners/EditVenueScreen';
export { default as List } from './lists/ListScreen';
export { default as Lists } from './lists/ListsScreen';
export { default as SaveVenue } from './lists/SaveVenueScreen';
export { default as Photos } from './posts/PhotosScreen';
export { default as Profile } from './profile/ProfileScreen';
export { default as WriteReview } from './reviews/WriteReviewScreen';
