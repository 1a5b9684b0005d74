import { hasConflict, type Cuisine, type DietaryFlag } from '@food/core';
import { dishDiet } from '../../domain/diet/state';
import { guideDishes, type GuideDish } from '../../domain/dish-guide';

/** Entries of the guide that most diners can picture, spread over the six scales and the diets. */
// prettier-ignore
export const WELL_KNOWN_NAMES = [
  'Jollof rice', 'Mac and cheese', 'Fried chicken', 'Buffalo wings', 'Roast chicken',
  'Caesar salad', 'Apple pie', 'Croissant', 'Doughnut', 'Barbecue ribs', 'Feijoada', 'Omelette',
  'Avocado toast', 'Pancakes', 'Fruit salad', 'Fish and chips', 'Sticky toffee pudding',
  'Cheeseburger', 'Veggie burger', 'French fries', 'Jerk chicken', 'Fried plantain', 'Mapo tofu',
  'Kung pao chicken', 'Sweet and sour chicken', 'Peking duck', 'Hot and sour soup', 'Lemon sorbet',
  'Mango sorbet', 'Cheesecake', 'Brownie', 'Borscht', 'Misir wat', 'Steak tartare', 'Escargots',
  'Cheese board', 'Crème brûlée', 'Ratatouille', 'Schnitzel', 'Sauerkraut', 'Greek salad',
  'Moussaka', 'Dolmades', 'Butter chicken', 'Korma', 'Vindaloo', 'Tandoori chicken',
  'Palak paneer', 'Chana masala', 'Aloo gobi', 'Samosa', 'Beef rendang', 'Chicken satay',
  'Spaghetti carbonara', 'Lasagne', "Penne all'arrabbiata", 'Spaghetti al pomodoro',
  'Risotto ai funghi', 'Caprese salad', 'Tiramisu', 'Sashimi', 'Tonkotsu ramen',
  'Chicken teriyaki', 'Miso soup', 'Edamame', 'Seaweed salad', 'Mochi', 'Kimchi',
  'Korean fried chicken', 'Tteokbokki', 'Curry laksa', 'Grilled octopus', 'Marinated olives',
  'Grilled vegetables', 'Green salad', 'Tacos al pastor', 'Nachos', 'Guacamole', 'Chips and salsa',
  'Hummus', 'Falafel', 'Shawarma', 'Tabbouleh', 'Baba ghanoush', 'Shakshuka', 'Lamb tagine',
  'Vegetable tagine', 'Pickled herring', 'Ceviche', 'Pizza margherita', 'Pizza diavola',
  'Piri-piri chicken', 'Pastel de nata', 'Oysters', 'Grilled sea bass', 'Paella', 'Patatas bravas',
  'Gazpacho', 'Ribeye steak', 'Baked potato', 'Pad thai', 'Green curry', 'Tom yum', 'Som tam',
  'Mango sticky rice', 'Baklava', 'Phở bò',
];

export type KnownDish = GuideDish & { cuisine: Cuisine };

let known: KnownDish[] | undefined;

/** Those that usually hold nothing that these needs exclude. */
export function wellKnownDishes(needs: readonly DietaryFlag[] = []): KnownDish[] {
  known ??= guideDishes().flatMap((dish) => {
    const [cuisine] = dish.cuisines;
    return cuisine && WELL_KNOWN_NAMES.includes(dish.name) ? [{ ...dish, cuisine }] : [];
  });
  return known.filter(({ name }) => !hasConflict(dishDiet(needs, { name })));
}
