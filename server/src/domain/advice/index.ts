// What the dish guide says of a venue that nobody has tasted. None of it is ever a percentage.

export { choicesFor, reasonsToGo, typicalDishes, typicalDishOf, type Diners } from './choose';
export { kitchenAt, listedAt, perList, type Served } from './served';
export { worthATry, type Suggestion, type TryRequest } from './worth-a-try';
