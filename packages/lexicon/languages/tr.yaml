name: Turkish
sourceSide: before
terms:
  wheat: '*buğday*, durum'
  spelt: kavuzlu, spelt, dinkel
  ancientWheat: siyez*, kavılca*, kamut
  barley: >-
    arpa{|sı|dan|lı}, arpa{yı|nın|da}
  rye: çavdar*
  hybridGrain: tritikale
  gluten: gl{u|ü}ten*
  oats: yulaf*
  malt: malt{|ı|lı}, malttan
  semolina: irmi{k|ği}*
  wheatProduct: bulgur*, kuskus*, firik, tarhana*, yarma, seitan
  brewersYeast: bira mayası
  bread: ekme{k|ği}*, galeta*, yufka*, hamur{|u}, lavaş, kadayıf*, simit
  pasta: makarna*, şehriye*, erişte*, mantı
  bakery: bisküvi*, gofret*, kraker*, kek, kurabiye*, unlu mamul*
  beer: bira{|sı}
  flour: un{|u|lar|ları}
  cereal: tahıl{|lar|ları}, kepe{k|ği}
  soySauce: soya sosu
  starch: nişasta{|sı|lar}
  glucoseSyrup: gl{i|u}koz şurubu, gl{i|u}koz-fruktoz şurubu
  dextrin: dekstrin
  yeastExtract: maya {ekstraktı|özütü|ekstresi}
  glutenFree: gl{u|ü}tensiz*
lookalikes: kara buğday*, karabuğday*, glutam*, arpacık
staples: pirin{ç|ci}, mısır*, karabuğday*, darı, kinoa, tapyoka, mercime*, nohut*
sources: patates*, bezelye*, soya, badem*, hindistan cevizi, keten tohumu, susam*, keçiboynuzu, kestane*, fındık*
refined: dekstroz, maltodekstrin, glikoz
allergens: süt{|ü}, laktoz, yumurta*, soya, fındı*, fıstı*, yer fıstığı, badem*, ceviz*, susam*, hardal*, kereviz*, balık*, sert kabuklu*, sülfit*
joiners: ve, veya, ile
qualifiers: modifiye, tam, organik, diğer, içeren, ürün{ü|leri}, meyveler
cues:
  heading: içindekiler, bileşenler, içerik
  contains: içerir, içermektedir, alerjen{|ler}
  mayContain:
    before: eser miktarda, iz miktarda
    after: içerebilir, bulunabilir, hatta üretil*, tesiste, hatlarda, fabrikada
  freeFrom:
    after: içermez, içermeyen, yoktur, içermemektedir
  negation: değildir, değil
  serving: servis, hazırlanışı
  nutrition: besin {değerleri|öğeleri}, enerji, karbonhidrat, doymuş
dishes: pide, lahmacun, börek, böreği, gözleme, baklava, köfte*, künefe, dürüm döner, kısır, poğaça
foods: >-
  şeker, tuz, su, yağ, şeker*, tuzu, suyu, *yağı, yağ{lar|lı|sız}, asi{t|di|tlik|tleri}, amonyum, antioksidan*, aroma*,
  askorbik, ayçiçe*, baharat*, bal, beyaz*, biber*, bikarbonat, bitkisel, çay, çikolata*, çilek*, dana, doğal, domates*,
  düzenleyici*, ekstrakt*, elma*, emülgatör*, et{|i}, ezme*, fasulye*, fosfat*, fruktoz, gam{|ı}, havuç, inek, jelatin*,
  kabartıcı*, kahve*, kakao*, kalsiyum, kanola, karabiber, karamel*, karbonat*, kayısı*, kekik, kırmızı, kıvam, kimyon,
  kitle*, konsantre*, koruyucu*, krema*, kuru*, kültür*, lesitin*, lif{|i}, limon*, margarin, maya{|sı}, maydanoz,
  meyve*, nane, palm, pancar*, pastörize, pekmez*, pektin*, peynir*, portakal*, potasyum, protein*, püre*,
  renklendirici*, salça*, sarımsak*, sebze*, sirke*, sitrik, sitrat, sodyum, soğan*, sorbat, stabilizör*, şurup, şurubu,
  tahin, tarçın, tatlandırıcı*, tavuk*, tereyağ*, toz{|u}, üzüm*, vanil*, vişne*, vitamin*, yoğurt*, zeytin*, artırıcı*,
  arttırıcı*, verici*, kavrulmuş, altı, bamya, patlıcan, kabak, salatalık, ıspanak
fillers: en az, oranında, değişen, miktarlarda, özdeş
prose: sakla*, muhafaza, serin, yerde, tüket*, tavsiye, edilen, tarih*, açıldıktan, sonra, üret*, ambalaj*, net, türk*, gıda, kodeksi*, uygun*, ediniz, için, bu, bir
