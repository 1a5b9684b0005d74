export { guideDishes, type GuideDish } from './entries';
export { DOUBT, kitchenOf, type Kitchen } from './kitchens';
export { lookUpDish, type GuideMatch } from './lookup';
export { namesStarting } from './names';
