name: Finnish
sourceSide: before
terms:
  wheat: '*vehn*, durum*'
  spelt: '*speltti*, speltin'
  barley: >-
    *ohra*, ohri*
  rye: '*ruis*, *rukii*, ruista'
  gluten: '*gluteeni*'
  oats: '*kaura*'
  malt: '*mallas*, *maltaa*, maltaita, *maltaiden, *maltaista'
  semolina: manna{suurimo|ryyni}*
  wheatProduct: bulgur*, kuskus*, couscous*, seitan*, graham*
  brewersYeast: oluthiiva*, panimohiiva*
  bread: '*leipä, korppu*, leivit{e|ys}*, *taikina'
  pasta: '*nuudeli*, makaroni*, spagetti*'
  bakery: '*keksi*, *vohveli*, piparkak*'
  beer: olut, olutta
  flour: '*jauho, *jauhot, *jauhoa, *jauhoja, *jauhoista, *jauhosta, *jauhojen'
  cereal: vilja{|a|t|oja}, lese{|et}
  soySauce: soijakastike*
  starch: '*tärkkelys, *tärkkelystä'
  glucoseSyrup: glukoosisiirappi*, glukoosi-fruktoosisiirappi*, tärkkelyssiirappi*
  dextrin: dekstriini
  yeastExtract: hiivauut{e|etta}
  glutenFree: gluteenit{on|ta|onta|tom}*
lookalikes: '*maltodekstriini*, johanneksenleipä*, ruisku*, jauhonparan*'
staples: '*riisi*, *maissi*, *tattari*, hirssi*, kvinoa*, tapioka*, linssi*, kikherne*'
sources: '*peruna*, herne*, *soija*, manteli*, kookos*, johanneksenleipä*, guar*, pellava*, seesami*, sinappi*, papu*'
refined: dekstroosi, *maltodekstriini*, glukoosi
allergens: '*maito*, maido*, laktoosi*, *muna*, soija*, *pähkin*, mantel*, seesami*, sinap*, seller*, lupiini*, kala{|a}, äyriäi*, sulfiit*'
joiners: ja, tai, sekä
qualifiers: muunnet*, modifioi*, luomu, täysjyvä, muita, kuivat*, paahdet*, mm, pieniä, määriä, sisältäviä
cues:
  heading: ainesosat, ainekset, valmistusaineet, koostumus
  contains: sisältää, allergeenit
  mayContain:
    before: '{saattaa|voi} sisältää, jäämiä, {linjalla|tehtaassa|tiloissa}'
    after: jäämiä
  freeFrom:
    before: ei sisällä, ilman
  negation: ei ole
  serving: tarjoile*, valmistusohje*
  nutrition: ravintosisältö, ravintoarvo*, energia{|a}, hiilihydraat*, josta {sokereita|tyydyttyn*}
dishes: '*piirakka, lihapull*, pannukak*, lettu, kalakukko, pulla, korvapuusti, mämmi'
foods: >-
  sokeri, suola, vesi, öljy, *sokeri*, *suola*, *öljy*, *happo*, *aine*, *aromi*, *jauhe*, *uute*, *rasva*, *mehu*, *tiiviste*, *sose*, *siirappi*, *proteiini*, *kuitu*, *liha*, *juusto*, *kerma*, *sipuli*, *pippuri*, *mauste*, *siemen*,
  *marja*, *lesitiini*, *fosfaat*, *karbonaat*, *sitraat*, *sorbaat*, *natrium*, *kumi, *väri*, *vitamiini*, *suklaa*, *kaakao*, *etikka, *hapate, *hiutale*, ananas*, appelsiini*, askorbiini*, banaani*, broileri*, chili*, hedelm*, hera*, hiiva,
  humala*, hunaja*, jodioi*, juoksut*, kahvi*, kalium*, kalsium*, kana*, kaneli*, karamelli*, kasvi*, kurkku*, lakritsi*, liivate*, lohi*, luontai*, mansik*, mustik*, omena*, palmu*, paprika*, pastöroi*, pektiini*, persilja*, porkkana*, puoluk*,
  rapsi*, rypsi*, rusina*, sian*, naudan*, sitruuna*, tomaatti*, vadelm*, vanil*, voi, yrtti*, auringonkuk*, happamuuden*, hapettumisen*, antioksidant*, *karotiini, kofeiini, luonnolli*, stabilointi*
fillers: >-
  vähintään, josta, alkuperä*, suomalai*, suomi, sis, luomuviljel*
prose: säilyt*, parasta, ennen, avattuna, viileä*, kuiva{|ssa}, katso, pakkau*, valmist*, tuote*, päivä*, viimeinen, käyttö*, on, ei, netto*
