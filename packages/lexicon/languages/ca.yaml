name: Catalan
sourceSide: after
terms:
  wheat: blat, blats, xeixa, forment
  spelt: espelta
  barley: ordi
  rye: sègol
  gluten: '*gluten*'
  oats: civada
  malt: malt, malta, maltat
  semolina: sèmola
  wheatProduct: cuscús, bulgur, seitan
  brewersYeast: llevat de cervesa
  bread: pa, pa ratllat, farina de galeta, arrebossat, pasta {de full|fullada}, crostons
  pasta: fideus, macarrons, espaguetis, canelons, galets, pasta alimentària
  bakery: galet{a|es}, neul{a|es}, pa de pessic, melindros
  beer: cervesa
  flour: farin{a|es}
  cereal: cereals, segó, massa mare
  soySauce: salsa de soja
  starch: midó, midons, fècula
  glucoseSyrup: xarop de glucosa
  dextrin: dextrina
  yeastExtract: extracte de llevat
  notForCoeliacs: no apte per a celíacs
lookalikes: blat {de moro|sarraí|negre}, glutam*, maltodextrin*
staples: arròs, blat de moro, moresc, panís, dacsa, fajol, blat sarraí, mill, quinoa, tapioca, llenti*, cigr{ó|ons}
sources: patat{a|es}, pèsol{|s}, soja, ametll{a|es}, coco, avellan{a|es}, castany{a|es}, garrof{a|í}, guar, lli, sèsam, gira-sol
refined: dextrosa, maltodextrin*, glucosa
allergens: llet, lactosa, ou, ous, soja, fruit{s|a} {secs|seca|de closca|amb closca}, cacauet{|s}, nous, ametll{a|es}, avellan{a|es}, sèsam, mostassa, api, peix, crustacis, mol·luscs, sulfits
joiners: i, o
linkers: de, d
qualifiers: modificat, integral, ecològic*, altres, la, el, l, llavors
cues:
  heading: ingredients
  contains: conté, al·lèrgens
  mayContain:
    before: '{pot|poden} contenir, traces, obrador, fàbrica'
  freeFrom:
    before: sense, no conté, lliure de, ni
  negation: no és
  serving: serviu, ideal per
  nutrition: informació nutricional, valor energètic, hidrats de carboni, dels quals
dishes: fideuà, coca, croquetes, bunyols, mandonguilles, escudella, entrepà
foods: >-
  sucre, sal, aigua, oli, olis, àcid*, all, alls, antioxidant*, arom*, bolets, cacau, cafè, canya, canyella, carbassa, carn, ceba, cítric, clorur, colorant*, concentrat, conserva{nt|dor}*, cuit*, emulgent*, emulsionant*, espècies, espessidor*, estabilitz*,
  extra, extracte*, ferment*, fibra, formatge, fresc*, fruit*, gelatina, goma, greix*, herbes, iogurt, julivert, làctic*, lecitina, llard, llevat, llimona, llúpol, maduix*, mantega, marina, mel, mongetes, nata, natural*, negre, oliv*, ovella, palma, pasta,
  pastanaga, pasteuritzada, pebre, pebrot*, pectina, pernil, pollastre, pols, poma, porc, proteïn*, quall, refinat, sencera, desnatada, sodi, sòdic, suc, taronja, tomàquet*, tonyina, vaca, vainilla, vedella, vegetal*, verge, vermell, vi, vinagre, xarop, xocolata
fillers: amb, en, per, mínim, agricultura, procedent*, origen
prose: conserv{eu|ar}, lloc, sec, consum*, preferentment, abans, després, obert, cop, envàs, envasat, producte, elaborat, pes, net, que, els, les, un, una, es, del, dies
