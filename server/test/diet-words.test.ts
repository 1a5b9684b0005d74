import { INGREDIENTS } from '@food/core';
import { expect, test } from 'vitest';
import { readName } from '../src/domain/diet/read-name';

/** Model-labelled names, by all that they usually contain. */
const NAMES = {
  '': `Mock duck | Eggplant | Coconut curry | Nutmeg rice | Butternut squash
    | Oyster mushrooms | Cauliflower steak | Kidney beans | Water chestnuts | Beefsteak tomato
    | Honeydew | Rice noodles | Oat milk | Ginger beer | Gluten-free bread | Leite de coco
    | Arroz de noz-moscada | Noix de coco | Kokosnuss | Fleischtomaten | Hafermilch | Glasnudeln
    | Vegan mac and cheese salad (gluten free) | Сельдерей | Кабачковая икра | Сырой имбирь
    | Винегрет | 鱼香茄子 | 牛油果 | 素鸡 | 肉桂 | スイカ | タコス | ココナッツミルク | Cà tím nướng
    | Rau hầm | Bún đậu | Phở chay | Cime di rape | Tamarind | Champignons | Buckwheat
    | Zanahoria asada | Carpaccio de betterave | Rote-Bete-Carpaccio | Икра кабачковая | Котлеты морковные
    | Nấm đùi gà xào | Hearts of palm ceviche | Tinga de setas | Gehakte peterselie`,
  meat: `Lamb shawarma | CHICKENS | Turkey bacon | Chicken with vegan mayo | Frango assado | Pollo asado
    | Magret de canard | Gigot d'agneau | Hähnchenbrust | Rindergulasch | Kipfilet | Говядина с грибами
    | 红烧牛肉 | 焼き鳥 | Phở bò | pho bo | Gà nướng | Non-veg thali | Beef & veg | Vegan or chicken curry
    | Chicken / vegetarian | Steak with mushrooms | Tacos de asada | Stinco al forno
    | Котлета с морковным пюре | Hackbällchen | Ｂｅｅｆ`,
  'meat pork':
    'Rojões | Jamón ibérico | Porchetta | Schweinebraten | Varkenshaas | Свинина | 回锅肉 | 豚の角煮 | Sườn heo',
  fish: 'Grilled sardines | Tuna steak | Bacalhau | Lachsfilet | Zalmfilet | Уха | 清蒸鲈鱼 | マグロ | Cá kho tộ | Bife de atum',
  shellfish:
    'Garlic prawns | Amêijoas | Camarones | Noix de Saint-Jacques | Cozze | Креветки | 鱿鱼 | 海老 | Tôm nướng',
  dairy: "Goat's cheese salad | Ziegenkäse | Queijo de cabra | 牛奶 | Butter beans with ghee",
  egg: 'Quail eggs | Œufs mimosa | Rührei | 鸡蛋羹 | Trứng chiên | Ovos mexidos',
  gluten:
    'Vegan burger | Veggie burger | Burger (vegan) | Pizza without cheese | Penne | Mushroom wellington | Coxinha de jaca | Hambúrguer de grão | Roggenbrot',
  nuts: 'Peanut butter | Almond milk | Tofu satay | Walnüsse | Erdnusssauce | Pindakaas | 花生 | Vegan pesto | Leite de amêndoa',
  alcohol: 'Rum punch | Glühwein | Vinho do Porto',
  honey: 'Honey carrots | Мёд',
  'meat nuts': 'Chicken satay with peanut sauce | 宫保鸡丁',
  'meat gluten': 'Burger without bacon | Chicken burger | Hamburger',
  'fish dairy': 'Bacalhau com natas',
  'shellfish gluten': 'Prawn noodles',
};

test('the words of a name give what it usually contains, and no more', () => {
  const wrong = Object.entries(NAMES).flatMap(([expected, names]) =>
    names.split(/\s+\|\s+/).flatMap((name) => {
      const found = INGREDIENTS.filter((each) => readName(name).found.has(each)).join(' ');
      return found === expected ? [] : [`${name}: ${found}`];
    }),
  );
  expect(wrong).toEqual([]);
});
