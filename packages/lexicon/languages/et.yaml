name: Estonian
sourceSide: before
terms:
  wheat: nisu*, *nisujahu*, täisteranisu*, durum*
  spelt: spelta*
  barley: >-
    oder, otra, odra*, *odralinna*, kruup, kruubid, otrast, odrast
  rye: >-
    rukis, rukist, *rukki*, rukkis, rukkist
  gluten: '*gluteen*'
  oats: >-
    kaer, *kaera*, kaerast
  malt: '*linnas*'
  semolina: manna, mannast
  wheatProduct: bulgur*, kuskuss*, seitan*, kama, kamajahu
  bread: '*leib, riivsai*, sai, paneering*, tainas, taigen'
  pasta: '*nuudl*, makaron*, spaget*'
  bakery: '*küpsis*, vahv{el|li}*, biskviit*'
  beer: õlu
  flour: '*jahu, *jahust, *jahuga'
  cereal: teravil*, kliid
  soySauce: sojakaste
  starch: '*tärklis'
  glucoseSyrup: glükoosisiirup, glükoosi-fruktoosisiirup
  dextrin: dekstriin
  yeastExtract: pärmiekstrakt
lookalikes: maltodekstriin, jaanileiva*
staples: riis*, mais*, tatra*, tatar, hirs*, kinoa*, tapiok*, läät*, kikerher*
sources: kartul*, herne*, soja*, mandl*, kookos*, jaanileiva*, guar*, lina*, seesam*, sinepi*
refined: dekstroos, maltodekstriin, glükoos
allergens: '*piim*, laktoos*, muna*, soja*, *pähkl*, mandl*, seesam*, sinep*, seller*, kala, sulfit*'
joiners: ja, ning
qualifiers: modifitseeritud, mahe, täistera, teisi, teiste, kuivatatud, sisaldavaid, vähesel määral
cues:
  heading: koostis, koostisosad
  contains: sisaldab
  mayContain:
    before: võib sisaldada, tehases, liinil
    after: jälgi, jääke
  freeFrom:
    before: ei sisalda, ilma
    after: '*vaba'
  nutrition: toitumisalane teave, toiteväärtus, energiasisaldus, süsivesikud, millest
dishes: pirukas, pannkoo*, pelmeenid, kotlet*
foods: >-
  suhkur, sool, vesi, õli, *suhkur, *sool, *vesi, *õli, *hape, *aine*, *pulber, *rasv*, *mahl*, *siirup, *valk, *liha, *juust*, *koor, *sibul*, *pipar, *ekstrakt*, *letsitiin*, *fosfaat*, *karbonaat*, *äädikas, *seemn*, *kontsentra*, *püree, *regulaator*,
  antioksüdant*, apelsin*, emulgaator*, happesus*, helbed, humal*, juuretis*, kakao*, kalium*, kaalium*, kaltsium*, kaneel*, kohupiim*, kohv*, küüslau*, lõhna, looduslik*, maasika*, maitse*, mesi, naatrium*, paksendaja*, palmi*, paprika*,
  pastöriseeritud, pektiin, porgand*, päevalille*, pärm, rapsi*, rosina*, sidrun*, stabilisaator*, šokolaad*, taimne, taimsed, toiduvärv*, tomat*, vadaku*, vanill*, vitamiin*, või, vürts*, želatiin, õun*
fillers: vähemalt, sh, päritolu
prose: säilita*, hoida, parim, enne, kõlblik, kuni, jahedas, kuivas, kohas, pakend*, toot*, toode, temperatuuril, pärast, avamist, neto*, on
