import type { Language } from './language';

/** Model-labelled. */
export const dutch: Language = {
  ingredients: {
    meat: `*vlees*, rund, runder*, ossen*, kalfs*, lams*, schapenvlees, hert, herten*,
      konijn*, kip, kippen*, kipfilet, kipsaté, kipsate, kipburger, kipschnitzel, kipsalade,
      kipcorn, kipdij*, kalkoen*, eend*, *biefstuk*, *lever, filet americain, rookvlees, sucade*,
      gehaktbal*, half om half`,
    pork: `varken*, varkensvlees*, spek, spekjes, *spek, speklap*, spekpannenkoek, beenham,
      achterham, hamlap*, zwijn*, schouderham, boerenham, rauwe ham, procureur, saucijs*,
      saucijzen*`,
    fish: `vis, visje, visfilet, vissoep, visschotel, visstick, viskoekje, witvis, stokvis,
      zwaardvis, schelvis, *zalm*, tonijn*, *haring*, maatje, paling*, kabeljauw*, kibbeling,
      lekkerbek*, makreel*, forel, schol, scholfilet, zeetong, sliptong, zeebaars, ansjovis,
      sliptong*, wijting, snoekbaars`,
    shellfish:
      'zeevruchten, *garnaal*, *garnalen*, *mossel*, oester, *kreeft*, krab, krabsalade, inktvis*',
    dairy:
      'gouda, edam, *kwark*, *karnemelk*, slagroom*, roomboter*, roomsaus, roomkaas, zure room, met room',
    egg: 'eieren, eitje, roerei, uitsmijter',
    gluten: '*tarwe*, rogge*, gerst, griesmeel*',
    nuts: '*noot, *noten*, *pinda*, *pindakaas*, *amandel*, kastanje*, pijnboompit*, marsepein',
    alcohol: 'jenever, likeur, advocaat',
    honey: '*honing*',
  },
  foods: {
    meat: 'hachee, frikandel*, shoarma, kapsalon, stoverij, huzarensalade',
    pork: 'slavink, snert',
    'meat gluten': 'bitterbal*',
    'dairy gluten': 'tosti, kaaskroket*',
    dairy: 'vla, roomijs',
    'dairy egg gluten': '*pannenkoek*, poffertjes, *wafel*, *taart*, oliebol*, spekkoek, tompouce',
    gluten: '*broodje*, boterham*, *koekje*, speculaas, beschuit',
    nuts: 'satésaus, satesaus, patatje oorlog',
    alcohol: '*wijn, *wijnsaus',
  },
  forms: {
    meat: '*gehakt*, karbonade',
    pork: '*worst*',
    'meat gluten': '*kroket*',
    dairy: '*melk*, *kaas*, *boter',
    gluten: '*brood, *noedel*',
  },
  bases: {
    meat: `*groente*, *paddenstoel*, *linzen*, *bonen*, *aardappel*, *bloemkool*,
      *oesterzwam*, *pompoen*, *bieten*, *kikkererwten*`,
    dairy: '*haver*, *amandel*, *rijst*',
    gluten: '*rijst*, *boekweit*',
  },
  claims: { vegan: 'veganistisch*, plantaardig*', vegetarian: 'vega, vegaburger' },
  lacks: {
    gluten: 'glutenvrij*',
    nuts: 'notenvrij*',
    dairy: 'zuivelvrij*',
    alcohol: 'alcoholvrij*',
  },
  harmless: `*oesterzwam*, *kokosnoot, *kokosnoten*, *vleestoma*, *vruchtvlees*,
    *vleesvervanger*, *pepernoten*, *kruidnoten*, *clever, sharing, gehakte, fijngehakt*`,
  without: 'zonder',
  joiners: 'met, en',
  linkers: 'van',
};
