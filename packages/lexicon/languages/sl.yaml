name: Slovenian
sourceSide: either
terms:
  wheat: '*pšenic*, *pšenič*, durum'
  spelt: pir{a|e|o}, pirin{|a|e|i|o|ega|ih}
  ancientWheat: kamut*, korasan*
  barley: ječmen*, ješprenj*
  rye: >-
    rž, rži, ržen*, ržjo
  gluten: gluten*
  oats: >-
    oves, ovs{a|om}, ovsen*, ovsu
  malt: slad{|u|a|om}, sladn{i|ega|a}
  semolina: >-
    zdrob{|a}, zdrob{u|om}
  wheatProduct: bulgur*, kuskus*, sejtan*, seitan*, graham*
  brewersYeast: pivski kvas
  bread: kruh{|a}, drobtin*, testo
  pasta: testenin*, rezanc*, špaget*
  bakery: piškot*, keks*, vafelj, vafl*, oblat{|i}, biskvit*
  beer: piv{o|a}
  flour: >-
    mok{a|e|o}, moki
  cereal: žit{a|o}, žitaric*, otrob*
  soySauce: sojin{a|e} omak*
  starch: škrob{|a|i}
  glucoseSyrup: glukozni sirup, glukozno-fruktozni sirup
  dextrin: dekstrin
  yeastExtract: kvasni {ekstrakt|izvleček}, {ekstrakt|izvleček} kvasa
  glutenFree: brezglutensk*
lookalikes: >-
  {sadni|krompirjev|jabolčni|paradižnikov} pire, zemlj{a|e|o}, sladk*, sladil*, glutam*
staples: riž*, koruz*, ajd*, pros{o|a|ena}, kvinoj*, sirek, tapiok*, leč{a|e}, čičerik*
sources: krompir*, grah{|a|ov|ova}, soj*, mandlj*, kokos*, lanen*, sezam*, rožič*, guar*, kostanj*, bučn*
refined: dekstroz*, maltodekstrin*, glukoza, alkohol
allergens: mlek*, mleč*, laktoz*, jajc*, jajč*, soj{a|e|o}, orešk*, oreh*, lešnik*, arašid*, mandlj*, sezam*, gorči*, zelen{a|e|o}, rib{|e|a}, sulfit*
joiners: in, ali, ter
linkers: iz
qualifiers: modificiran*, polnozrnat*, bio, ekološk*, drugih
cues:
  heading: sestavine
  contains: vsebuje, alergeni
  mayContain:
    before: lahko vsebuje, vsebuje lahko, sled{i|ove|ovi}, v obratu, na liniji
    after: v sled{eh|ovih}
  freeFrom:
    before: brez, ne vsebuje
  serving: postrezite, navodilo za pripravo
  nutrition: hranilna vrednost, energijska vrednost, ogljikovi hidrati, od tega, nasičene
dishes: štruklji, potica, žlikrofi, palačink*, burek, zrezek
foods: >-
  sladkor, sol, voda, olje, olj*, kislin*, kislost*, antioksidant*, arom*, askorb*, barvil*, bel{a|i|o}, beljakovin*, citr*, čaj*, čebul*, česen, čokolad*, črn*,
  dimljen*, ekstrakt*, emulgator*, fižol*, fosfat*, gostil*, govej*, gumi, hmelj*, izvleč*, jabol*, jagod*, jedil*, jodiran*, jogurt*, kakav*, kalcij*, kalij*,
  karamel*, karbonat*, kav{a|e}, kis, koncentr*, konzervans*, koren*, kosmič*, kultur*, kvas, lecitin*, limon*, malin*, mas{a|e}, masl*, mast, maščob*, med,
  mes{o|a}, mlet*, morsk*, naravn*, natrij*, nitrit*, ogrščič*, ojačeval*, okus*, oljčn*, palm*, paprik*, paradižnik*, paster*, pektin*, peteršilj*, piščan*, polnomastn*,
  pomaranč*, poper, posnet*, prah*, prašič*, pražen*, rastlinsk*, rdeč*, rozin*, sadj*, sadn{i|a|e|o}, semen*, sir{|a}, sirišč*, sirotk*, sirup*, smetan*, sok{|a}, sončnič*,
  sorbat*, sredstv*, stabilizator*, suh*, sušen*, svinjsk*, uravnavanje, vanil*, vin{o|a}, vitamin*, vlaknin*, vzhajanje, začimb*, zelenjav*, zgoščen*, želatin*
fillers: z, s, v, za, najmanj, delež*, delov, ki vsebujejo, poreklo
prose: hranite, hraniti, shranjujte, temperatur*, suhem, hladnem, uporabno, porabite, odprtju, proizv*, embalaž*, izdel*, neto, količina, datum, glej, po, pri, do, od, na, je
