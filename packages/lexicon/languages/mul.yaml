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
foods: >-
  ins, edta, bht, bha, tbhq, pgpr, datem, msg, uht, dop, igp, aop, aoc, doc, msc, dha, bifidus, bifidobacteri*,
  lactobacill*, streptococcus, lactococcus, thermophilus, bulgaricus, acidophilus, delbrueckii, casei, paracasei, lactis,
  rhamnosus, subsp, penicillium, roqueforti, saccharomyces, cerevisiae, aspergillus, oryzae, salmo, salar, thunnus,
  albacares, katsuwonus, pelamis, gadus, morhua, theragra, chalcogramma, clupea, harengus, scomber, scombrus, sardina,
  pilchardus, engraulis, encrasicolus, penaeus, vannamei, litopenaeus, oncorhynchus, merluccius, mytilus, edulis,
  agaricus, bisporus, boletus, salvia hispanica, camellia sinensis, arabica, robusta, rebaudiana
