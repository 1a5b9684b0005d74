import { api, WANT_TO_TRY } from '@food/core';
import { addOffer, claimVenue, decideClaim } from '../../server/test/support/owners';
import { addDish, addVenue, LISBON } from '../../server/test/support/places';
import { plainJpeg } from '../../server/test/support/posts';
import { about, follow, recommend } from '../../server/test/support/profiles';
import { rate, review, tagDish } from '../../server/test/support/reviews';
import { askToJoin, atTable, GUEST, tableOf } from '../../server/test/support/tables';

const SENTENCE = 'Slow-cooked, smoky and worth the Donaudampfschifffahrtsgesellschaftskapitän. ';
const text = (length: number) => SENTENCE.repeat(20).slice(0, length).trim();

/** A small community in which every name and text is as long as it may be. */
export async function communityOfLongNames({ diner, moderator }) {
  const me = await moderator({
    handle: 'maximiliana_wwwwwwww',
    displayName: 'Maximiliana Wolfeschlegelsteinhausen de Albuquerqu',
    taste: [4, 1, 4, 2, 3, 4],
    dietary: ['vegetarian', 'nut-free'],
  });
  const friend = await moderator({
    handle: 'bartholomew_wwwwwwww',
    displayName: 'Bartholomew Featherstonehaugh-Cholmondeley Nguyễn',
    taste: [4, 2, 4, 2, 3, 3],
  });
  const venue = await addVenue(friend, {
    name: 'Restaurante Típico Tradicional Português e Marisqueira Nossa Senhora da Conceição dos Navegantes',
    address: 'Avenida do Engenheiro Duarte Pacheco, Centro Comercial das Amoreiras, Loja 2037',
    cuisines: ['thai', 'middle_eastern', 'portuguese', 'vietnamese'],
    dietary: ['vegan', 'halal'],
  });
  const bare = await addVenue(friend, { name: text(100), cuisines: [] });
  const dish = await addDish(friend, venue, `Rindfleischetikettierungsüberwachung ${text(60)}`);
  await addDish(friend, venue, text(100));
  const tags = [5, 1, 4, 2, 5, 3];
  await tagDish({ diner }, dish, [tags, tags]);
  await review(friend, dish, { text: text(1000), tags });
  await review(me, venue, { text: text(300) });
  await rate(me, bare, 3);

  let post;
  for (const [author, other] of [
    [friend, me],
    [me, friend],
  ]) {
    await author.call(api.changeProfile, { body: { bio: text(160) } });
    await follow(author, other);
    for (const place of [venue, bare]) await recommend(author, place, text(200));
    const photoPaths = [await author.upload(await plainJpeg(600, 400))];
    const body = { venueId: venue.id, dishId: dish.id, caption: text(500), photoPaths };
    post = await author.call(api.createPost, { body });
    await other.call(api.likePost, { params: { id: post.id } });
    await other.call(api.addComment, { params: { id: post.id }, body: { text: text(300) } });
  }

  const named = await me.call(api.createList, { body: { name: text(80) } });
  for (const id of [WANT_TO_TRY, named.id]) {
    const body = { note: text(1000), from: friend.handle };
    await me.call(api.saveEntry, { params: { id, venueId: venue.id }, body });
    const entries = [{ name: text(200), address: text(400), note: text(300) }];
    await me.call(api.importPlaces, { params: { id }, body: { entries } });
    await me.call(api.saveEntry, { params: { id, venueId: bare.id } });
  }

  const own = await addVenue(me, { name: `My own ${text(90)}` });
  await decideClaim(friend, await claimVenue(null, me, own));
  await addDish(me, own, text(100));
  await addOffer(me, own, { title: text(60), text: text(300) });
  const { id } = await review(friend, own, { text: text(200) });
  await me.call(api.replyToReview, { params: { id }, body: { text: text(200) } });
  await claimVenue(null, me, bare);

  const table = await tableOf(me, [friend], { name: text(60), cityId: LISBON.id });
  await me.call(api.addGuest, atTable(table, { ...GUEST, name: text(50) }));
  await askToJoin(table, await diner({ displayName: text(50) }));

  const nuisance = await diner({ displayName: text(50) });
  const insult = await review(nuisance, bare, { text: text(200) });
  await claimVenue(null, nuisance, venue);
  await friend.call(api.createReport, {
    body: { targetType: 'review', targetId: insult.id, reason: text(500) },
  });
  await me.call(api.block, about(await diner({ displayName: text(50) })));
  await me.call(api.suspend, about(await diner({ displayName: text(50) })));
  return { me, friend, venue, bare, own, dish, post, table };
}
