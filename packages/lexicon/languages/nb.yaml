name: Norwegian
sourceSide: before
terms:
  wheat: '*hvete*, durum*'
  spelt: '*spelt*'
  ancientWheat: kamut*, enkorn*, emmer*
  barley: >-
    bygg, bygg{malt|mel|ryn|gryn|flak|fiber|ekstrakt|ris}*, *byggmalt*, bygget
  rye: >-
    rug, rug{mel|flak|kli|malt|surdeig|korn|brød}*, fullkornsrug*, rugen
  gluten: '*gluten*, glutenholdig{|e} korn{|slag}'
  oats: '*havre*'
  malt: malt, malt{ekstrakt|sirup|mel|eddik}*, maltet, vørter, vørterøl
  semolina: semule*
  wheatProduct: bulgur*, couscous*, seitan*, graham*
  brewersYeast: ølgjær
  bread: '*brød, brødrasp, brødsmul*, griljermel, kavring*, panering, panert, butterdeig'
  pasta: '*nudler, makaroni, spag{h|}etti, {kokt|fersk} pasta'
  bakery: '*kjeks*, vaffel*, vafler'
  beer: øl
  flour: mel, fullkornsmel, melet
  cereal: korn, surdeig, kli
  soySauce: soyasaus
  starch: '*stivelse'
  glucoseSyrup: '*glukosesirup, glukose{-|- og | - og }fruktosesirup'
  dextrin: dekstrin
  yeastExtract: gjærekstrakt
# "malt" is also "ground".
lookalikes: >-
  *bokhvete*, johannesbrød*, *maltodekstrin, {pepper|mais|senneps}korn, frittgående, {sam|fin|grov}malt,
  malt {kanel|ingefær|pepper|sort pepper|svart pepper|kaffe|kardemomme|nellik|muskat|koriander|spisskummen|chili|paprika|vanilje|mandel|gurkemeie}, sorter
staples: ris, *mais*, *bokhvete*, hirse*, quinoa*, tapioka*, linse*, kikert*
sources: potet*, erte*, soya*, mand{el|ler}*, kokos*, johannesbrød*, guar*, linfrø*, sesam*, solsikke*, sennep*
refined: dekstrose, *maltodekstrin, glukose, druesukker
allergens: '*melk*, laktose, egg, egge*, soya*, *nøtter, mandler, sesam*, sennep*, selleri*, lupin, fisk, skalldyr, sulfitt*'
joiners: og, eller, samt
linkers: av, fra
qualifiers: modifiser*, økologisk*, andre, tørke*, riste*, bl a
cues:
  heading: ingredienser, innhold
  contains: inneholder, allergener
  mayContain:
    before: kan {|også }inneholde, spor, {fabrikk|anlegg|produksjonslinje|lokaler}
    after: kan forekomme
  freeFrom:
    before: uten, fri for, inneholder ikke
    after: '*fri{|tt|e}'
  negation: ikke
  serving: server*, passer til, tilberedning
  nutrition: næringsinnhold, energi, karbohydrat*, hvorav {sukkerarter|mettede}
dishes: kjøttkaker, lefse*, lompe*, raspeball*, pannekake*, fiskegrateng, brun saus
foods: >-
  sukker, salt, vann, olje, *sukker*, *salt, *olje*, *syre*, agurk*, ananas, antioksidant*, appelsin*, *aroma*, askorbin*, *bær*, banan*, *bønne*, *karbonat*, kalsium*, chili*, *sjokolade*, sitr*, *eddik, *ekstrakt*, emulgator*, eple*,
  farge*, *fett*, *fiber, *fløte*, *fosfat*, *frukt*, *frø, *gummi, gelatin, grønn*, gulrot, gulrøtter, gjær, honning, humle, hvit*, ingefær, *juice, kaffe*, *kakao*, kalium*, kanel, karamell*, *kjerner, *konsentr*, konserver*, *krydder*,
  *kultur*, kylling*, *kjøtt*, *kål, lakris*, laks*, *le{c|s}itin*, *løk*, løpe, makrell*, *masse, *middel, *midler, myse*, *natrium*, naturlig*, oliven*, *ost, palme*, paprika*, pasteuriser*, *pepper*, pektin, persille, *protein*, *pulver*,
  *puré, raps*, rosiner, rød*, røk*, *saft, *sirup, smak*, *smør*, *sorbat, sort, stabilisator*, storfe*, surhets*, svin*, søt*, *tomat*, torsk*, vanil*, vegetabilsk*, vitamin*, xantan*
fillers: med, i, hvorav, minst, opprinnelse, norsk*, tilsatt
prose: oppbevar*, best, før, holdbar*, til, etter, åpning, kjøl*, tørt, ved, på, se, er, det, den, en, et, for, netto*, produ*, emballasje*, dager, ble, blir, har
