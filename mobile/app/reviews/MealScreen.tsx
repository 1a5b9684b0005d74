export { default } from './WriteReviewScreen';
