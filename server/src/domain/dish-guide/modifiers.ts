import type { Cuisine } from '@food/core';
import { keyOf } from './words';

/** What a menu may put around a dish's name without making it another dish. */
const MODIFIERS = {
  /** Size, praise, provenance and small words. */
  plain: `the, a, our, my, of, in, style, house, home, homemade, home-style, housemade, handmade,
    chef's, mum's, mom's, mama's, grandma's, nonna's, classic, traditional, authentic, original,
    famous, signature, special, speciality, deluxe, premium, gourmet, ultimate, best, real, fresh,
    freshly made, organic, local, seasonal, daily, of the day, today's, new, plain, simple, regular,
    small, medium, large, big, mini, jumbo, giant, half, whole, full, single, double, triple, xl,
    xxl, kids, kid's, children's, family, size, portion, side, side of, starter, main, lunch, dinner,
    set, combo, meal, plate, platter, slice, piece, pc, pcs, cup, glass, pint, bottle, scoop, dozen,
    bowl of, pot of, warm, crispy, creamy, tender, juicy, slow-cooked, wood-fired, stone-baked,
    oven-baked, char-grilled, flame-grilled, hand-cut, hand-rolled, hand-pulled, crunchy, crisp, fluffy,
    delicious, tasty, sizzling, rustic, artisan, favourite, favorite, legendary, luxury, baby,
    freshly baked, freshly squeezed, toasted, chilled, boneless, shredded, sliced, thin crust,
    dry-aged, aged, grass-fed, free-range, mild, extra, assorted, mixed, halal, kosher, gluten-free,
    dairy-free, lactose-free, nut-free, egg-free, sugar-free, gf, decaf, alcohol-free, non-alcoholic,
    virgin, de, do, da, di, del, della, du, al, alla, all, au, aux, la, le, el, o, casa, caseiro,
    caseira, casero, casera, maison, especial, speciale, tradicional, tradizionale, traditionnel,
    classico, classica, clásico, classique, grande, pequeno, pequena, piccolo, petit, dose,
    meia dose, ración, media ración, à moda da casa, à moda do Porto, do dia, del día, du jour,
    do chefe, à antiga, dop, vom, fatto in casa, hausgemacht, hausgemachte, hausgemachter, klein, kleine, gross, grosse,
    talon, perinteinen, iso, pieni, kermainen, sem glúten, sin gluten, senza glutine, sans gluten,
    glutenfrei, gluteeniton, đặc biệt, домашний, домашние, домашняя, классический, фирменный,
    招牌, 正宗, 特色, 秘制, 经典, 家常, 大份, 小份, 大, 小, 例, 套餐, 手工, 特製, 特制, 自家製, 名物, 特上, 上,
    並, 大盛, 大盛り, 定食, セット, ミニ, 盛り合わせ, 정식, 세트, 특, 수제, พิเศษ`,
  hot: `spicy, fiery, extra hot, picante, piccante, épicé, scharf, scharfe, tulinen, острый, 辣, 香辣,
    麻辣, 激辛, 辛, 매운, เผ็ด`,
  /** Takes the place of a savoury dish's usual meat or fish. */
  flesh: `chicken, beef, pork, lamb, mutton, goat, veal, duck, turkey, steak, venison, reindeer,
    angus, black angus, wagyu, chicken breast, pulled chicken, minced beef, ground beef, haddock,
    yellowtail, hamachi, unagi,
    brisket, pulled pork, pork belly, fish, salmon, smoked salmon, tuna, cod, sea bass, eel, prawn,
    king prawn, tiger prawn, shrimp, crab, lobster, squid, octopus, scallop, mussel, clam, oyster,
    seafood, frango, galinha, vaca, vitela,
    porco, borrego, pato, carne, peixe, salmão, atum, bacalhau, camarão, gambas, marisco, polvo,
    pollo, res, cerdo, ternera, cordero, pescado, camarón, camarones, carne asada, kalb, atún, manzo, salmone, tonno, gamberi,
    poulet, bœuf, porc, agneau, canard, saumon, thon, crevettes, murgh, gosht, gai, goong, kung, moo,
    ayam, udang, ebi, kana, lohi, 鸡肉, 雞肉, 牛肉, 猪肉, 豬肉, 羊肉, 鲜虾, 虾仁, 蝦仁, 海鲜, 海鮮,
    チキン, ビーフ, ポーク, 海老, エビ, サーモン, まぐろ, 소고기, 돼지, 해물, 참치, ไก่, หมู, เนื้อ, กุ้ง, ทะเล`,
  /** Does the same without any. */
  substitute: 'tofu, paneer, seitan, tempeh, jackfruit, halloumi, falafel, 豆腐, เต้าหู้',
  /** Does so only beside the name: "vegetable gyoza", but not "goulash with vegetables". */
  vegetable: `vegetable, veg, mushroom, wild mushroom, spinach, aubergine, eggplant, pumpkin,
    butternut squash, cauliflower, asparagus, avocado, cucumber, potato, sweet potato, bean,
    black bean, chickpea, lentil, beetroot, legumes, vegetais, cogumelos, espinafres, verduras,
    verdure, funghi, yasai, kasvis, 蔬菜, 野菜, 야채, ผัก`,
  /** Says what any dish is made without. */
  meatless: `vegan, vegetarian, veggie, plant-based, meatless, meat-free, vegano, vegana,
    vegetariano, vegetariana, végétarien, végétarienne, vegane, veganer, vegetarische, vegaaninen,
    chay, 素, ビーガン, ヴィーガン, 비건, เจ`,
  /** Goes into a savoury dish beside what it usually holds. */
  topping: `cheese, bacon, ham, chorizo, egg, garlic, truffle, kimchi, tomato, onion, herb, ricotta,
    feta, burrata, olive, grilled, steamed, pan-fried, braised, slow-braised, roasted, smoked, battered,
    beer-battered, deep-fried, stir-fried, pan-seared, seared, baked, loaded, cheddar, mozzarella,
    parmesan, goat cheese, sausage, sage, basil, rocket, arugula, leek, barbecue, bbq, gratinée, wrap, bowl, queijo, queso, チーズ, 치즈`,
  /** Of a sweet or a drink. */
  flavour: `chocolate, dark chocolate, white chocolate, vanilla, strawberry, raspberry, blueberry,
    berry, cherry, apple, banana, mango, peach, lemon, lime, orange, passion fruit, coconut, caramel,
    salted caramel, pistachio, hazelnut, almond, walnut, cinnamon, honey, matcha, nutella, oreo,
    oat, oat milk, soy, iced, vanille, morango, baunilha, limão, fresa`,
  /** Of an Italian dish named for its sauce. */
  pasta: `pasta, spaghetti, penne, linguine, tagliatelle, fettuccine, rigatoni, fusilli, bucatini,
    pappardelle, esparguete, massa`,
  /** Only where the guide describes the dish so: "tom yum soup", but not "taco soup". */
  kind: `soup, curry, noodles, salad, stew, dumplings, cake, bread, sandwich, pizza, ramen, tacos,
    risotto, burger, nigiri, sushi, coffee, tea, cocktail, dip, skewers, pie, roll`,
};

export type Modifier = keyof typeof MODIFIERS;

const byKey = new Map(
  (Object.keys(MODIFIERS) as Modifier[]).flatMap((modifier) =>
    MODIFIERS[modifier].split(',').map((phrase) => [keyOf(phrase), modifier] as const),
  ),
);

/** Peoples within a cuisine that is named for a region. */
const PEOPLES: Partial<Record<Cuisine, string>> = {
  african: 'nigerian ghanaian senegalese',
  british: 'english scottish',
  caribbean: 'jamaican cuban',
  chinese: 'cantonese sichuan szechuan shanghai',
  eastern_european: 'hungarian polish russian ukrainian georgian czech',
  german: 'austrian bavarian swiss',
  indian: 'punjabi goan kashmiri',
  italian: 'roman sicilian tuscan',
  middle_eastern: 'lebanese syrian persian egyptian israeli',
  nordic: 'finnish swedish danish norwegian',
  pizza: 'italian neapolitan',
};

/** Whether the word names the cuisine's own people: "Hungarian" goulash, but not "Thai" pancakes. */
export function isOrigin(word: string, cuisine: Cuisine): boolean {
  const peoples = PEOPLES[cuisine]?.split(' ') ?? [];
  return [cuisine, ...peoples].some((each) => keyOf(each) === word);
}

const LONGEST_PHRASE = 8;

export interface Phrase {
  key: string;
  modifier: Modifier;
}

/** The modifiers among the words, longest first, and whether they are all that there is. */
export function modifiersIn(words: readonly string[]): { phrases: Phrase[]; only: boolean } {
  const phrases: Phrase[] = [];
  let only = true;
  for (let start = 0; start < words.length;) {
    let end = Math.min(words.length, start + LONGEST_PHRASE);
    while (end > start && !byKey.has(words.slice(start, end).join(''))) end -= 1;
    const key = words.slice(start, end).join('');
    const modifier = byKey.get(key);
    if (modifier) phrases.push({ key, modifier });
    else only = false;
    start = Math.max(end, start + 1);
  }
  return { phrases, only };
}
