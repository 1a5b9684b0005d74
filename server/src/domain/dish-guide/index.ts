export { guideDishes, type GuideDish } from './entries';
export { lookUpDish, type GuideMatch } from './lookup';
