import { api } from '@food/core';
import { localClient } from '../../../dev/src/local-client';
import { PASSWORD } from '../support/community';
import { addModerator, block, report } from '../support/moderation';
import { addOffer, claimVenue, decideClaim } from '../support/owners';
import { addDish, addVenue, LISBON } from '../support/places';
import { addPost } from '../support/posts';
import { about, follow, recommend } from '../support/profiles';
import { review } from '../support/reviews';

/** The table's columns. The rival owns another venue. */
export const ROLES = ['stranger', 'diner', 'rival', 'owner', 'moderator'];

/** No venue has a flag and no two people share one, so a flag in an answer names its person. */
const FLAGS = {
  diner: 'vegetarian',
  rival: 'halal',
  owner: 'gluten-free',
  moderator: 'nut-free',
  bystander: 'vegan',
};

/**
 * One caller for each role and a bystander, who all appear in each other's lists. `venue`, `dish`
 * and `post` are the owner's. `secrets` holds what nobody else may be sent.
 */
export async function assemble(community) {
  const cast = { community, stranger: community.stranger, secrets: [] };
  const people = [];
  for (const [role, flag] of Object.entries(FLAGS)) {
    const given = { handle: `the_${role}`, dietary: [flag] };
    const person = await (role === 'moderator'
      ? addModerator(community, given)
      : community.diner(given));
    people.push((cast[role] = person));
    cast.secrets.push(
      { of: person, kind: 'email', text: person.email },
      { of: person, kind: 'diet', text: flag },
    );
  }
  const { owner, rival, moderator, bystander } = cast;

  cast.claim = async (person, venue) => {
    const claim = await claimVenue(community, person, venue ?? (await addVenue(bystander)));
    cast.secrets.push({ of: person, kind: 'proof', text: claim.proofPath });
    return claim;
  };
  cast.signInAgain = async (person) => {
    const body = { email: person.email, password: PASSWORD, cancelDeletion: true };
    const { token } = await community.stranger.call(api.signIn, { body });
    Object.assign(person, localClient(community.app, token));
  };

  cast.venue = await addVenue(bystander);
  cast.dish = await addDish(bystander, cast.venue);
  cast.elsewhere = await addVenue(bystander);
  cast.proof = (await decideClaim(moderator, await cast.claim(owner, cast.venue))).proofPath;
  await decideClaim(moderator, await cast.claim(rival));
  cast.post = await addPost(community, owner, cast.venue.id);

  for (const person of people) {
    await person.call(api.saveHomeCity, { body: { cityId: LISBON.id } });
    await person.call(api.switchNotifications, { body: { offer: true } });
    await cast.claim(person, cast.elsewhere);
    await recommend(person, cast.venue);
    await addPost(community, person, cast.venue.id);
    await person.call(api.recordView, { params: cast.venue });
    await person.call(api.addComment, { params: cast.post, body: { text: 'Looks good' } });
    for (const other of people) if (other !== person) await follow(person, other);
    if (person === owner) continue;
    await review(person, cast.venue);
    await review(person, cast.dish, { tags: [3, 3, 3, 3, 3, 3] });
  }
  await review(owner, cast.elsewhere);
  await addOffer(owner, cast.venue);
  await report(rival, 'profile', bystander);

  cast.pest = await community.diner({ handle: 'the_pest' });
  const outcast = await community.diner({ handle: 'the_outcast' });
  for (const person of people) await block(person, cast.pest);
  await moderator.call(api.suspend, about(outcast));
  for (const of of [cast.pest, outcast]) cast.secrets.push({ of, kind: 'email', text: of.email });
  return cast;
}
