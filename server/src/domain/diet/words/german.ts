import type { Language } from './language';

/** Model-labelled. */
export const german: Language = {
  ingredients: {
    meat: `*fleisch*, vom rind, mit rind, rinder*, rinds*, *ochse*, *kalb*, lamm*, hammel*, *hirsch*, reh,
      rehrücken, rehkeule, rehragout, rehbraten, wildragout, wildgulasch, *kaninchen*, hase, hasen*, *huhn*,
      *hühn*, *hähnchen*, *haehnchen*, *hendl*, *geflügel*, pute, puten*, *truthahn*, ente, enten*,
      pekingente, flugente, gans, gänse*, martinsgans, *wachtel*, *leber*, nieren, kutteln, tafelspitz,
      *hackbraten, sülze`,
    pork: `*schwein*, schweinefleisch*, *ferkel*, *schinken*, *speck*, kassler, kasseler, eisbein, *haxe,
      *haxn, *leberkäs*, *leberkäse*, fleischkäse, mett, mettbrötchen, *schmalz*, saumagen, krustenbraten`,
    fish: `*fisch*, *lachs*, *forelle*, *hering*, matjes*, rollmops, kabeljau*, dorsch*, scholle*, *barsch*,
      zander*, hecht*, karpfen*, makrele*, sardelle*, sardinen, aal, räucheraal, saibling*, heilbutt*,
      seezunge*, seeteufel*, kaviar`,
    shellfish: `meeresfrüchte*, *garnele*, *krabbe*, *krebs*, hummer*, *muschel*, auster, austern,
      *tintenfisch*, oktopus*, weinbergschnecke*`,
    dairy:
      '*quark*, topfen*, *schmand*, obers, schlagobers, obatzda, molke, ziegenkäse*, buttermilch*',
    egg: 'ei, eier*, *rührei*, *spiegelei*, eigelb, wachtelei*, hühnerei*, omelett*',
    gluten: '*weizen*, *roggen*, *dinkel*, *gerste*, *grieß*, graupen*, glutenhaltig',
    nuts: '*nuss*, *nüsse*, *mandel*, *pistazie*, *maronen*, maroni, *kastanie*, pinienkern*, cashew*, *marzipan*',
    alcohol: 'alkohol, *schnaps*, *likör*, weinbrand, kirschwasser, riesling*',
    honey: '*honig*',
  },
  foods: {
    meat: 'roulade, rouladen, königsberger, döner*',
    'pork dairy gluten': 'flammkuchen',
    'meat egg gluten': 'maultasche*',
    'egg gluten': '*spätzle*, *knödel*',
    'dairy egg gluten': '*kuchen*, *torte, *schmarrn, *waffel*, *krapfen, stollen',
    'dairy gluten': '*strudel*, kipferl, *schnecke',
    dairy: 'milchreis, milchkaffee, eisbecher',
    gluten:
      '*brötchen*, *muschelnudel*, *semmel*, *brezel*, *brezn, paniert*, *teig, *keks*, butterbrot',
    'gluten alcohol': '*bier, bier*, radler, pils',
    alcohol: '*wein, *weinsauce, *weinsoße, sekt',
  },
  forms: {
    meat: '*braten, *gulasch*, *kotelett*, frikadelle*, bulette*, *geschnetzelte*, *klopse, *steak',
    pork: '*wurst*, *würst*, *rippchen*',
    'meat egg gluten': '*schnitzel*',
    dairy:
      '*milch*, *käse*, *kaese*, *sahne*, rahm*, *rahm, *rahmsauce, *rahmsoße, *butter, *joghurt*',
    gluten: '*brot, *nudel*, *mehl',
  },
  bases: {
    meat: '*gemüse*, *soja*, *tofu*, *seitan*, *pilz*, *sellerie*, *linsen*, *kartoffel*, *blumenkohl*, *kohlrabi*',
    dairy: '*kokos*, *hafer*, *soja*, *mandel*, *erdnuss*, *cashew*, *reis*',
    gluten: '*reis*, *glas*, *mais*, *buchweizen*',
  },
  claims: { vegan: 'veganer, veganes, veganem, veganen', vegetarian: 'vegetarisch*, fleischlos*' },
  lacks: {
    gluten: 'glutenfrei*',
    dairy: 'milchfrei*',
    egg: 'eifrei*',
    nuts: 'nussfrei*',
    meat: 'fleischfrei*',
    alcohol: 'alkoholfrei*',
  },
  harmless: `*buchweizen*, *kokosnuss*, *kokosnüsse*, *muskatnuss*, *butternuss*, *genuss*, *fleischtomate*,
    *fruchtfleisch*, *ochsenherz*, *austernpilz*, *eierschwamm*, eierfrucht, *honigmelone*, *gebraten,
    *flachs*, *kleber*, *fischer*, speckled, *wasserkastanie*, malzbier`,
  without: 'ohne',
  joiners: 'mit, und, oder, auf',
  linkers: 'vom, aus',
};
