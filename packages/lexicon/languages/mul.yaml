# Words that are the same in every language, and grains in languages that we lack but whose lists read like a
# neighbour's: Afrikaans, Albanian, Azerbaijani, Belarusian, Icelandic, Maltese and Persian.
name: Shared words
sourceSide: either
terms:
  wheat: >-
    triticum, koring*, hveiti*, пшаніч*, пшаніц*, buğda, qamħ, گندم, grur{ë|i}
  barley: >-
    hordeum, garsmout, ячменн*, xgħir
  rye: >-
    secale cereale, rúgmjöl, жытн*
  oats: >-
    avena sativa, hawer*, hafra*, аўсян*
  starch: '{e|ins|sin|е} {1404|1410|1412|1413|1414|1420|1422|1440|1442|1450|1451|1452}'
  dextrin: '{e|ins|sin|е} 1400'
fillers: ii, iii, iv, spp, fairtrade, rainforest alliance
foods: >-
  ins, edta, bht, bha, tbhq, pgpr, datem, msg, uht, dop, igp, aop, aoc, doc, msc, dha, bifidus, bifidobacteri*,
  lactobacill*, streptococcus, lactococcus, thermophilus, bulgaricus, acidophilus, delbrueckii, casei, paracasei,
  lactis, rhamnosus, subsp, penicillium, roqueforti, saccharomyces, cerevisiae, aspergillus, oryzae, salmo, salar,
  thunnus, albacares, katsuwonus, pelamis, gadus, morhua, theragra, chalcogramma, clupea, harengus, scomber, scombrus,
  sardina, pilchardus, engraulis, encrasicolus, penaeus, vannamei, litopenaeus, oncorhynchus, merluccius, mytilus,
  edulis, agaricus, bisporus, boletus, salvia hispanica, camellia sinensis, arabica, robusta, rebaudiana,
  {e|ins|sin} {150|160|161|472|553|407}{a|b|c|d|e|f}, lithothamni*, calcareum, pleurotus, ostreatus, eryngii,
  lentinula, lentinus, edodes, cantharellus, auricularia, morchella, pandalus, borealis, argopecten, purpuratus,
  zygochlamys, chlamys, sparus, aurata, sprattus, pollachius, mykiss, porphyra, undaria, pinnatifida, matricaria,
  chamomilla, ocimum, basilicum, allium, sativum, mentha, piperita, ilex paraguariensis, aspalathus, chenopodium,
  bifidum, leuconostoc, cabernet, sauvignon, merlot, syrah, shiraz, grenache, gamay, pinot, riesling, tempranillo,
  chardonnay
