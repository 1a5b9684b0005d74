import { readFileSync } from 'node:fs';
import { api, readAmount, tableCardPath } from '@food/core';
import { renderSVG } from 'uqr';
import { describe, expect, test } from 'vitest';
import { readMenu } from '../../src/features/menus/read';
import { sharedCommunity } from '../support/community';
import { addModerator, decideReport, report } from '../support/moderation';
import { addDish, addVenue, LISBON } from '../support/places';
import { review, tagDish } from '../support/reviews';
import { makeOwner, withdraw } from '../support/vote-changes';

const sample = (name) => readFileSync(new URL(`./${name}`, import.meta.url), 'utf8');
const [TEXT, CSV] = [sample('menu.txt'), sample('menu.csv')];
const read = (text, currency = 'EUR') => readMenu(Buffer.from(text), currency);
const rowsOf = ({ dishes }) => dishes.map(({ section, name, price }) => [section, name, price]);

describe('reading a menu', () => {
  test('text gives sections, prices and descriptions', () => {
    const menu = read(TEXT);
    expect(rowsOf(menu)).toEqual([
      ['Starters', 'Smashed cucumber', 4.5],
      ['Starters', 'Pork dumplings (6 pcs)', 6],
      ['Mains', 'Mapo tofu', 11.5],
      ['Mains', 'Chicken 65', 9],
      ['Mains', 'Catch of the day', null],
    ]);
    expect(menu.dishes.flatMap(({ description }) => description ?? [])).toEqual([
      'Garlic, black vinegar',
    ]);
    expect(menu.leftOut).toEqual(['Prices include VAT']);
  });

  test('CSV gives them too, with flags', () => {
    expect(read(CSV).dishes).toMatchObject([
      {
        section: 'Entradas',
        name: 'Pão com azeitonas',
        price: 2.5,
        dietary: ['vegetarian', 'vegan'],
      },
      { section: 'Pratos', name: 'Bacalhau à Brás', price: 14, dietary: [] },
    ]);
  });

  test.each(
    Object.entries({
      capitals: (text) => text.toUpperCase(),
      'small letters': (text) => text.toLowerCase(),
      CRLF: (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`,
      CR: (text) => text.replaceAll('\n', '\r'),
      'a title': (text) => `Red Lantern, spring 2027\n${text}`,
      'a short title': (text) => `Red Lantern\n\n${text}`,
      'empty rows': (text) => text.replaceAll('\n', '\n\n'),
      'one empty row': (text) => text.replace('4.50\n', '4.50\n\n'),
      'no empty rows': (text) => text.replaceAll('\n\n', '\n'),
      tabs: (text) => text.replaceAll(';', '\t'),
      commas: (text) => text.replaceAll(';', ','),
      semicolons: (text) => text.replaceAll('\t', ';'),
      'no-break spaces': (text) => text.replaceAll(' ', '\u00a0'),
      'loose accents': (text) => text.normalize('NFD'),
    }),
  )('%s change nothing', (_, vary) => {
    const dishesOf = (text) => JSON.stringify(read(text).dishes).toLowerCase();
    for (const text of [TEXT, CSV]) expect(dishesOf(vary(text))).toBe(dishesOf(text));
  });

  test.each([
    ['Chicken 65 €9', 'EUR', { name: 'Chicken 65', price: 9 }],
    ['Soup,4.50', 'EUR', { name: 'Soup', price: 4.5 }],
    ['"Fish, chips","12,50"', 'EUR', { name: 'Fish, chips', price: 12.5 }],
    ['Schnitzel 12,-', 'EUR', { name: 'Schnitzel', price: 12 }],
    ['Quiche 8€50', 'EUR', { name: 'Quiche', price: 8.5 }],
    ['Feijoada R$ 1.250,00', 'BRL', { name: 'Feijoada', price: 1250 }],
    ['Phở bò 45.000đ', 'VND', { name: 'Phở bò', price: 45_000 }],
    ['Bún chả 50k', 'VND', { price: 50_000 }],
    ['味噌ラーメン１２００円', 'JPY', { name: '味噌ラーメン', price: 1200 }],
    ['Machboos 2.750', 'KWD', { price: 2.75 }],
    ['Red wine 4.50 / 18', 'EUR', { name: 'Red wine', price: 4.5, description: '4.50 / 18' }],
    ['Dal (V, GF) £7', 'GBP', { name: 'Dal', dietary: ['vegetarian', 'gluten-free'] }],
    ['Vegan burger 9', 'EUR', { name: 'Vegan burger', dietary: [] }],
    ['Dal (VG) 7\nV = vegan, VG = vegetarian', 'USD', { dietary: ['vegetarian'] }],
    ['Dal - lentils, cumin 7', 'EUR', { name: 'Dal', description: 'Lentils, cumin' }],
    ['Dal €7 with rice', 'EUR', { name: 'Dal', price: 7, description: 'With rice' }],
    ['Dal\nLentils, cumin\n€7', 'EUR', { name: 'Dal', price: 7, description: 'Lentils, cumin' }],
    ['Mains;Dal;7;vegan', 'EUR', { section: 'Mains', name: 'Dal', price: 7, description: null }],
    ['Latte S 3.00 M 3.50', 'EUR', { name: 'Latte', price: 3, description: 'S 3.00 M 3.50' }],
    ['Ribs half £9, full £15', 'GBP', { name: 'Ribs', price: 9 }],
    ['Bier 0,33l 3,50 0,5l 4,50', 'EUR', { name: 'Bier', price: 3.5 }],
    ['Cola 0,33 l 2,80', 'EUR', { name: 'Cola 0,33 l', price: 2.8 }],
    ['Fries 3.50 | 5.00', 'EUR', { name: 'Fries', price: 3.5 }],
    ['Dish,Small,Large\nTea,3,4', 'EUR', { price: 3, description: 'Small 3 / Large 4' }],
    ['Robalo 45€/kg', 'EUR', { name: 'Robalo', price: 45, description: '45€/kg' }],
    ['4.50 Soup', 'EUR', { name: 'Soup', price: 4.5 }],
    ['Soup (£4.50)', 'GBP', { name: 'Soup', price: 4.5, description: null }],
    ['Chips .99', 'USD', { name: 'Chips', price: 0.99 }],
    ['Sauce 50p', 'GBP', { name: 'Sauce', price: 0.5 }],
    ['Dal 9.50 V GF 🌶️', 'GBP', { price: 9.5, dietary: ['vegetarian', 'gluten-free'] }],
    ['Ramen 9\nWith tofu +2 VG', 'EUR', { name: 'Ramen', dietary: [] }],
    ['Paella 30\nServes 2', 'EUR', { name: 'Paella', description: 'Serves 2' }],
    ['Mon-Fri 12-15\nSoup 4', 'EUR', { name: 'Soup' }],
    ['Naan Rs. 40/-', 'INR', { name: 'Naan', price: 40, description: null }],
    ['Chicken 65 180', 'INR', { name: 'Chicken 65', price: 180 }],
    ['Стейк 1 500 р.', 'RUB', { name: 'Стейк', price: 1500 }],
    ['شاورما ..... ١٥ درهم', 'AED', { name: 'شاورما', price: 15 }],
    ['ผัดไทย 80 บาท', 'THB', { name: 'ผัดไทย', price: 80 }],
    ['1、麻婆豆腐：28元/份', 'CNY', { name: '麻婆豆腐', price: 28 }],
    ['Preis (€),Gericht\n"7,50",Dal', 'EUR', { name: 'Dal', price: 7.5 }],
  ])('%j in %s', (text, currency, dish) => {
    expect(read(text, currency).dishes).toMatchObject([dish]);
  });

  test.each([
    'Grill:\nFrango\nWith chips\n9\nPicanha\nWith rice\n14',
    'Grill:\nFrango\n9\nWith chips\nPicanha\n14\nWith rice',
    'Grill,Frango,With chips,9\nGrill,Picanha,With rice,14',
  ])('the layout %j', (text) => {
    expect(read(text).dishes).toMatchObject([
      { section: 'Grill', name: 'Frango', description: 'With chips', price: 9 },
      { section: 'Grill', name: 'Picanha', description: 'With rice', price: 14 },
    ]);
  });

  test.each(['# ', '#. ', '(#) ', '# - ', '#: ', '#\t', '#;', '#, ', 'No. # '])(
    'dishes numbered as %j lose their numbers',
    (form) => {
      const names = ['Spring rolls', 'Prawn toast', '7 spice squid'];
      const text = names.map((name, at) => `${form.replace('#', String(at + 9))}${name} 4.50`);
      expect(rowsOf(read(text.join('\n')))).toEqual(names.map((name) => [null, name, 4.5]));
    },
  );

  test('a number that counts nothing is part of a name', () => {
    const names = ['6 wings', '12 wings', '4 formaggi'];
    const text = names.map((name) => `${name} 9`).join('\n');
    expect(read(text).dishes.map(({ name }) => name)).toEqual(names);
  });

  test('names alone are dishes, and what cannot be one is shown', () => {
    expect(rowsOf(read('Drinks\nTea\nFlat white'))).toEqual([
      ['Drinks', 'Tea', null],
      ['Drinks', 'Flat white', null],
    ]);
    const long = `${'very '.repeat(30)}long 5`;
    expect(read(`Dal 7\nDAL 8\n${long}\nTel 222 333 444`).leftOut.toSorted()).toEqual(
      ['DAL 8', 'Tel 222 333 444', long].toSorted(),
    );
    expect(read('Dish,Price\nDal,7\nRice,two').leftOut).toEqual(['Rice · two']);
  });

  test.each([
    [' \n', /empty/],
    ['%PDF-1.4', /not plain text/],
    [Buffer.from('Pão 2', 'latin1'), /not UTF-8/],
    ['Prices include VAT', /No dish/],
    ['Section;Food;Price\nMains;Dal;7', /No column holds/],
    [Array.from({ length: 501 }, (_, at) => `Dish ${at} €4`).join('\n'), /at most 500/],
    ['a\n'.repeat(6000), /lines/],
    ['a, '.repeat(200_000), /too long/],
  ])('an unreadable one names the cause (%#)', (text, message) => {
    expect(() => read(text)).toThrow(message);
  });

  test('amounts', () => {
    const amounts = ['4,5', '1,234.50', '1.234', '1,234,567', '0.500', '1,2,3', '1.234.5', ''];
    expect(amounts.map((text) => readAmount(text, 2))).toEqual([
      4.5,
      1234.5,
      1234,
      1_234_567,
      0.5,
      null,
      null,
      null,
    ]);
  });
});

describe('a venue’s menu', () => {
  const community = sharedCommunity();

  async function place(given) {
    const [owner, diner] = [await community.diner(), await community.diner()];
    const venue = await addVenue(diner, given);
    await makeOwner(community, owner, venue);
    const params = { id: venue.id };
    const preview = (file) => owner.call(api.previewMenu, { params, file });
    const save = async (file, takeOff) =>
      owner.call(api.saveMenu, { params, body: { dishes: (await preview(file)).dishes, takeOff } });
    const shown = () => diner.call(api.getVenue, { params });
    const inOrder = async () => (await shown()).dishes.toSorted((a, b) => a.position - b.position);
    return { owner, diner, venue, params, preview, save, shown, inOrder };
  }

  test('is saved in one step and in order, and a preview saves nothing', async () => {
    const { preview, save, shown, inOrder } = await place();
    expect(await preview(TEXT)).toMatchObject({ currency: 'EUR', leftOut: ['Prices include VAT'] });
    expect((await shown()).dishes).toEqual([]);
    expect(await save(TEXT)).toEqual({ added: 5, updated: 0, takenOff: 0 });
    expect(rowsOf({ dishes: await inOrder() })).toEqual(rowsOf(read(TEXT)));
    expect(await save(TEXT)).toEqual({ added: 0, updated: 0, takenOff: 0 });
    await save('Smashed cucumber 5');
    expect((await inOrder())[0]).toMatchObject({
      price: 5,
      section: 'Starters',
      description: 'Garlic, black vinegar',
    });
  });

  test('saved again, it updates dishes and keeps their reviews, whoever added them', async () => {
    const { diner, venue, preview, save, shown } = await place();
    const adder = await community.diner();
    const tofu = await addDish(adder, venue, 'Mapo Tofu');
    await review(diner, tofu);
    await addDish(adder, venue, 'Rice');
    await save('mapo tofu (vegan) (gf) 11\nRice 2\nTea 2');
    const again = await preview('Dish;Price;Vegetarian\nMAPO TOFU;12;no\nRice;2;');
    expect(again.dishes).toMatchObject([
      { name: 'Mapo Tofu', changes: ['price', 'dietary'], dietary: ['gluten-free'] },
      { changes: [] },
    ]);
    expect(again.absent).toMatchObject([{ name: 'Tea' }]);
    expect(await save('Mapo tofu 12\nRice 2', [again.absent[0].id])).toEqual({
      added: 0,
      updated: 1,
      takenOff: 1,
    });
    expect(await diner.call(api.getDish, { params: tofu })).toMatchObject({
      price: 12,
      currency: 'EUR',
      reviewCount: 1,
      dietary: ['vegetarian', 'vegan', 'gluten-free'],
    });
    const rice = (await shown()).dishes.find(({ name }) => name === 'Rice');
    expect((await adder.send(api.deleteDish, { params: rice })).status).toBe(403);
    await withdraw(community, adder);
    expect((await shown()).dishes).toHaveLength(2);
  });

  test('is saved whole or not at all, and holds at most 500 dishes', async () => {
    const { owner, params, shown } = await place();
    const send = (dishes) => owner.send(api.saveMenu, { params, body: { dishes } });
    expect((await send([{ name: 'Dal' }, { name: 'DAL' }])).status).toBe(422);
    expect((await shown()).dishes).toEqual([]);
    const full = Array.from({ length: 500 }, (_, at) => ({ name: `Dish ${at}`, price: at }));
    expect((await send(full)).body.added).toBe(500);
    expect((await send([{ name: 'Dish 1', price: 9 }, { name: 'Dal' }])).body.error.code).toBe(
      'menu_full',
    );
    expect((await shown()).dishes.find(({ name }) => name === 'Dish 1').price).toBe(1);
  });

  test('brings back no dish of the owner’s that a moderator removed', async () => {
    const { diner, save, shown } = await place();
    await save('Rude stew 9');
    const reported = await report(diner, 'dish', (await shown()).dishes[0]);
    await decideReport(await addModerator(community), reported, 'approve');
    await expect(save('Rice 2\nRUDE STEW 9')).rejects.toThrow(/removed a dish called Rude stew/);
    expect((await shown()).dishes).toEqual([]);
  });

  test('a dish that is off it keeps its reviews, and is in no match or suggestion', async () => {
    const { owner, diner, venue, save, shown } = await place();
    const dish = await addDish(diner, venue, 'Winter stew');
    await tagDish(community, dish, Array(3).fill([3, 3, 3, 3, 3, 3]));
    const query = { lat: LISBON.lat, lon: LISBON.lon };
    const suggestedIn = async () => {
      const lists = [
        await diner.call(api.dishesForYou, { query }),
        await diner.call(api.trendingDishes, { query }),
        await diner.call(api.search, { query: { ...query, type: 'dish', q: 'winter stew' } }),
      ];
      return lists.filter(({ items }) => items.some(({ id }) => id === dish.id)).length;
    };
    expect(await suggestedIn()).toBe(3);

    await owner.call(api.editDish, { params: dish, body: { offMenu: true } });
    expect(await suggestedIn()).toBe(0);
    const without = await shown();
    expect(without).toMatchObject({
      dishes: [],
      offMenuDishes: [{ id: dish.id }],
      bestDish: null,
      reviewCount: 3,
      match: { estimate: true },
    });
    const page = await diner.call(api.getDish, { params: dish });
    expect(page).toMatchObject({ offMenu: true, reviewCount: 3, venue: { match: without.match } });
    expect((await diner.call(api.dishReviews, { params: dish })).items).toHaveLength(3);

    expect(await save('Winter stew')).toMatchObject({ added: 0, updated: 1 });
    expect(await suggestedIn()).toBe(3);
  });

  test('the table card has no script, and its code opens Log a meal there', async () => {
    const { diner, venue } = await place({ name: 'Tom & <script>Jerry' });
    const fetch = (id) =>
      community.app.inject({ url: tableCardPath(id), headers: { host: 'localhost:4000' } });
    const { body } = await fetch(venue.id);
    expect(body).toContain('Tom &amp; &lt;script&gt;Jerry');
    expect(body).not.toContain('<script');
    const code = renderSVG(`http://localhost:4000/meal?venueId=${venue.id}`, {
      ecc: 'M',
      border: 4,
    });
    expect(body).toContain(Buffer.from(code).toString('base64'));
    for (const id of [(await addVenue(diner)).id, 'nothing']) {
      expect((await fetch(id)).statusCode).toBe(404);
    }
  });
});
