name: Danish
sourceSide: before
terms:
  wheat: '*hvede*, durum*'
  spelt: '*spelt*'
  ancientWheat: kamut*, enkorn*, emmer*
  barley: >-
    byg, byg{malt|mel|gryn|flager|fiber|ekstrakt|kerner}*, *bygmalt*, perlebyg, fuldkornsbyg*, byggen
  rye: >-
    rug, rug{mel|kerner|flager|sigte|surdej|malt|brød|klid}*, *fuldkornsrug*, sigtemel, rugen
  gluten: '*gluten*, glutenholdig{t|e} korn{|sorter|produkter}'
  oats: '*havre*'
  malt: malt, malt{ekstrakt|sirup|mel|eddike}*, maltet
  semolina: mannagryn, semulje*
  wheatProduct: bulgur*, couscous*, seitan*, graham*
  brewersYeast: ølgær
  bread: '*brød, rasp, brødkrum*, panering, paneret, butterdej'
  pasta: '*nudler, makaroni, spaghetti, {kogt|frisk} pasta'
  bakery: '*kiks*, *vafler, vaffel*, småkage*'
  beer: øl, øllet
  flour: mel, fuldkornsmel, melet
  cereal: korn, surdej, klid
  soySauce: soja{sauce|sovs}
  starch: '*stivelse'
  glucoseSyrup: '*glu{k|c}osesirup, glu{k|c}ose-fru{k|c}tosesirup'
  dextrin: dextrin
  yeastExtract: gærekstrakt
lookalikes: '*boghvede*, johannesbrød*, *maltodextrin, {peber|majs|senneps}korn, fritgående, malet'
staples: ris, *majs*, *boghvede*, hirse*, quinoa*, tapioka*, linse*, kikært*
sources: kartof{fel|ler}*, ært*, soja*, mand{el|ler}*, kokos*, johannesbrød*, guar*, hørfrø*, sesam*, solsikke*, sennep*
refined: dextrose, *maltodextrin, glu{k|c}ose
allergens: '*mælk*, laktose, æg, ægge*, soja*, *nødder, mandler, sesam*, sennep*, selleri*, lupin, fisk, krebsdyr, sulfit*'
joiners: og, eller, samt
linkers: af, fra
qualifiers: modificere*, økologisk*, andre, tørre*, riste*, bl a
cues:
  heading: ingredienser, indhold
  contains: indeholder, allergener
  mayContain:
    before: kan {|også }indeholde, spor, {fabrik|anlæg|produktionslinje}
    after: kan forekomme
  freeFrom:
    before: uden, fri for, indeholder ikke
    after: '*fri{|t|e}'
  negation: ikke
  serving: server*, velegnet til, tilberedning
  nutrition: næringsindhold, næringsdeklaration, energi, kulhydrat*, heraf {sukkerarter|mættede}
dishes: frikadelle*, smørrebrød, tartelet*, pandekage*, æbleskiver, fiskefilet, brun sovs
foods: >-
  sukker, salt, vand, olie, *sukker*, *salt, *olie*, *syre*, agurk*, ananas, antioxidant*, appelsin*, *aroma*, ascorbin*, *bær*, banan*, *bønne*, *carbonat*, calcium*, chili*, *chokolade*, citr*, *eddike, *ekstrakt*,
  emulgator*, farve*, *fedt*, *fibre, *fløde*, *fosfat*, *frugt*, *frø, fru{k|c}tose, *gummi, gelatine, grøn*, gulerod, gulerødder, gær, havsalt, honning, humle, hvid*, ingefær, *juice, kaffe*, *kakao*, kalium*, kanel, karamel*,
  *kerner, *koncentr*, konserver*, *krydderi*, *kultur*, kylling*, *kød*, *kål, lakrids*, *lecithin*, *løg*, løbe, *masse, *middel, *midler, *natrium*, naturlig*, okse*, oliven*, *ost, palme*, paprika*, pasteurisere*, *peber*,
  pektin, persille, *protein*, *pulver*, *puré, raps*, rosiner, rød*, røg*, *saft, *sirup, smag*, *smør*, *sorbat, sort, stabilisator*, surheds*, svine*, søde*, *tomat*, valle*, vanil*, vegetabilsk*, vitamin*, xanthan*, æble*
fillers: med, i, heraf, mindst, oprindelse, dansk*, tilsat
prose: opbevar*, bedst, før, holdbar*, til, efter, åbning, køl*, tørt, ved, på, se, er, det, den, en, et, for, netto*, produ*, emballage*, dage
