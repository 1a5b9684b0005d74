import type { Cuisine } from '@food/core';

/** A name, the Fluent Emoji that illustrates it, and its six tastes as digits. */
export type MenuLine = [name: string, picture: string, taste: string];

/** Made-up menus. The tastes are model-labelled. */
export const MENUS = {
  portuguese: [
    ['Piri-piri chicken', 'poultry-leg', '414231'],
    ['Caldo verde', 'pot-of-food', '003021'],
    ['Grilled sardines', 'fish', '004232'],
    ['Bifana', 'sandwich', '204131'],
  ],
  seafood: [
    ['Garlic prawns', 'shrimp', '214232'],
    ['Octopus salad', 'octopus', '003314'],
    ['Oysters with lemon', 'oyster', '004415'],
    ['Stuffed crab', 'crab', '114244'],
  ],
  chinese: [
    ['Mapo tofu', 'pot-of-food', '515134'],
    ['Pork dumplings', 'dumpling', '114131'],
    ['Garlic water spinach', 'leafy-green', '103012'],
    ['Red bean buns', 'moon-cake', '041023'],
  ],
  thai: [
    ['Green curry', 'curry-rice', '424243'],
    ['Tom yum', 'steaming-bowl', '413514'],
    ['Papaya salad', 'green-salad', '522504'],
    ['Mango sticky rice', 'mango', '050132'],
  ],
  japanese: [
    ['Tonkotsu ramen', 'steaming-bowl', '115052'],
    ['Salmon nigiri', 'sushi', '013223'],
    ['Prawn tempura', 'fried-shrimp', '013031'],
    ['Katsu bento', 'bento-box', '124142'],
  ],
  indian: [
    ['Lamb vindaloo', 'curry-rice', '514443'],
    ['Butter chicken', 'shallow-pan-of-food', '233151'],
    ['Garlic naan', 'flatbread', '013030'],
  ],
  mexican: [
    ['Tacos al pastor', 'taco', '324332'],
    ['Bean burrito', 'burrito', '213141'],
    ['Guacamole', 'avocado', '202431'],
    ['Mole tamales', 'tamale', '324144'],
  ],
  italian: [
    ['Cacio e pepe', 'spaghetti', '104041'],
    ['Pizza diavola', 'pizza', '314141'],
    ['Tiramisu', 'shortcake', '040051'],
  ],
  middle_eastern: [
    ['Shakshouka', 'shallow-pan-of-food', '314332'],
    ['Falafel plate', 'falafel', '204222'],
    ['Lamb shawarma', 'stuffed-flatbread', '214242'],
  ],
  vietnamese: [
    ['Phở bò', 'steaming-bowl', '214222'],
    ['Bánh mì', 'baguette-bread', '223332'],
    ['Summer rolls', 'leafy-green', '112202'],
  ],
  burger: [
    ['Smash burger', 'hamburger', '114150'],
    ['Chilli dog', 'hot-dog', '314141'],
    ['Salted fries', 'french-fries', '003030'],
  ],
  coffee: [
    ['Pastel de nata', 'custard', '040041'],
    ['Flat white', 'hot-beverage', '010120'],
    ['Lemon tart', 'pie', '040431'],
  ],
  bakery: [
    ['Almond croissant', 'croissant', '041050'],
    ['Ricotta pancakes', 'pancakes', '051140'],
    ['Sesame bagel', 'bagel', '012020'],
  ],
} satisfies Partial<Record<Cuisine, MenuLine[]>>;

export type MenuCuisine = keyof typeof MENUS;

/** Made-up names. Any likeness to a real place is chance. */
export const VENUE_NAMES: Record<MenuCuisine, string[]> = {
  portuguese: [
    'Tasca da Gaivota Azul',
    'O Sétimo Degrau',
    'Adega do Elétrico Parado',
    'Casa do Corvo Manso',
    'A Varanda Torta',
    'Cantina das Três Marés',
    'O Azulejo Partido',
  ],
  seafood: ['La Marea Lenta', 'O Polvo Distraído', 'Marisqueira do Farol Velho', 'Sal & Âncora'],
  chinese: ['Red Paper Lantern', 'Pepper Cloud', 'Two Bamboo Steamers', '花椒小馆', 'Jade Tram'],
  thai: ['Lime Leaf Ferry', 'Little Monsoon', 'Bird’s Eye Kitchen', 'Seven Hills Som Tam'],
  japanese: [
    '駅前ラーメン本店',
    'Kumo no Ue',
    'Tanuki Counter',
    'Paper Crane Canteen',
    'Nami Nine',
  ],
  indian: ['Cardamom Steps', 'Monção de Goa', 'The Copper Tiffin', 'Tamarind Terrace'],
  mexican: ['Casa Elote Loco', 'El Comal Perdido', 'Tres Chiles Tristes', 'La Milpa Alta'],
  italian: [
    'Nonna Nuvola',
    'Forno Storto',
    'Pepe Nero e Basta',
    'Trattoria del Gatto Pigro',
    'The Very Long Table of Aunt Giuseppina and Her Eleven Hungry Nephews',
  ],
  middle_eastern: ['Café Zaytun Azul', 'Sumac Stairs', 'Beit Limon', 'Za’atar & Tide'],
  vietnamese: ['Phở Đức Nhỏ', 'Star Anise Alley', 'Bánh Mì Bairro', 'Lotus Kiosk'],
  burger: ['Ben’s Flat Top', 'Third Bun', 'Smash Miradouro', 'The Pickle Jar Diner'],
  coffee: [
    'Café Andorinha Tonta',
    'Bica & Bruma',
    'Slow Kettle',
    'O Grão Sonolento',
    'Jacarandá Roasters',
    'Página Dupla',
  ],
  bakery: ['Padaria da Lua Cheia', 'Early Crumb', 'Massa Madrugada', 'Butter Fold'],
};

export const MENU_CUISINES = Object.keys(MENUS) as MenuCuisine[];

export function valuesOf(digits: string): number[] {
  return Array.from(digits, Number);
}
