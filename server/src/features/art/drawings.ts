import type { ArtName } from '@food/core';
import baguetteBread from '@iconify-icons/fluent-emoji-flat/baguette-bread';
import beans from '@iconify-icons/fluent-emoji-flat/beans';
import blueberries from '@iconify-icons/fluent-emoji-flat/blueberries';
import coconut from '@iconify-icons/fluent-emoji-flat/coconut';
import cookedRice from '@iconify-icons/fluent-emoji-flat/cooked-rice';
import cookie from '@iconify-icons/fluent-emoji-flat/cookie';
import croissant from '@iconify-icons/fluent-emoji-flat/croissant';
import curryRice from '@iconify-icons/fluent-emoji-flat/curry-rice';
import cutOfMeat from '@iconify-icons/fluent-emoji-flat/cut-of-meat';
import dumpling from '@iconify-icons/fluent-emoji-flat/dumpling';
import earOfCorn from '@iconify-icons/fluent-emoji-flat/ear-of-corn';
import falafel from '@iconify-icons/fluent-emoji-flat/falafel';
import fish from '@iconify-icons/fluent-emoji-flat/fish';
import flatbread from '@iconify-icons/fluent-emoji-flat/flatbread';
import forkAndKnifeWithPlate from '@iconify-icons/fluent-emoji-flat/fork-and-knife-with-plate';
import greenSalad from '@iconify-icons/fluent-emoji-flat/green-salad';
import hamburger from '@iconify-icons/fluent-emoji-flat/hamburger';
import hotBeverage from '@iconify-icons/fluent-emoji-flat/hot-beverage';
import hotDog from '@iconify-icons/fluent-emoji-flat/hot-dog';
import hotPepper from '@iconify-icons/fluent-emoji-flat/hot-pepper';
import mango from '@iconify-icons/fluent-emoji-flat/mango';
import meatOnBone from '@iconify-icons/fluent-emoji-flat/meat-on-bone';
import oden from '@iconify-icons/fluent-emoji-flat/oden';
import olive from '@iconify-icons/fluent-emoji-flat/olive';
import pancakes from '@iconify-icons/fluent-emoji-flat/pancakes';
import pie from '@iconify-icons/fluent-emoji-flat/pie';
import pineapple from '@iconify-icons/fluent-emoji-flat/pineapple';
import pizza from '@iconify-icons/fluent-emoji-flat/pizza';
import potOfFood from '@iconify-icons/fluent-emoji-flat/pot-of-food';
import potato from '@iconify-icons/fluent-emoji-flat/potato';
import poultryLeg from '@iconify-icons/fluent-emoji-flat/poultry-leg';
import pretzel from '@iconify-icons/fluent-emoji-flat/pretzel';
import sandwich from '@iconify-icons/fluent-emoji-flat/sandwich';
import shallowPanOfFood from '@iconify-icons/fluent-emoji-flat/shallow-pan-of-food';
import shortcake from '@iconify-icons/fluent-emoji-flat/shortcake';
import shrimp from '@iconify-icons/fluent-emoji-flat/shrimp';
import spaghetti from '@iconify-icons/fluent-emoji-flat/spaghetti';
import steamingBowl from '@iconify-icons/fluent-emoji-flat/steaming-bowl';
import stuffedFlatbread from '@iconify-icons/fluent-emoji-flat/stuffed-flatbread';
import sushi from '@iconify-icons/fluent-emoji-flat/sushi';
import taco from '@iconify-icons/fluent-emoji-flat/taco';
import takeoutBox from '@iconify-icons/fluent-emoji-flat/takeout-box';
import teacupWithoutHandle from '@iconify-icons/fluent-emoji-flat/teacup-without-handle';
import teapot from '@iconify-icons/fluent-emoji-flat/teapot';

/** Fluent Emoji, by Microsoft (MIT). */
export const DRAWINGS: Record<ArtName, { body: string }> = {
  african: potOfFood,
  american: hotDog,
  argentinian: meatOnBone,
  bakery: croissant,
  barbecue: poultryLeg,
  brazilian: beans,
  breakfast: pancakes,
  british: pie,
  burger: hamburger,
  caribbean: pineapple,
  chinese: takeoutBox,
  coffee: hotBeverage,
  dessert: shortcake,
  eastern_european: potato,
  ethiopian: flatbread,
  filipino: mango,
  french: baguetteBread,
  german: pretzel,
  greek: olive,
  indian: curryRice,
  indonesian: oden,
  italian: spaghetti,
  japanese: sushi,
  korean: cookedRice,
  malaysian: coconut,
  mediterranean: greenSalad,
  mexican: taco,
  middle_eastern: falafel,
  moroccan: teapot,
  nepalese: dumpling,
  nordic: blueberries,
  peruvian: earOfCorn,
  pizza,
  portuguese: fish,
  sandwich,
  seafood: shrimp,
  spanish: shallowPanOfFood,
  steakhouse: cutOfMeat,
  tea: teacupWithoutHandle,
  thai: hotPepper,
  turkish: stuffedFlatbread,
  vietnamese: steamingBowl,
  restaurant: forkAndKnifeWithPlate,
  cafe: cookie,
};
