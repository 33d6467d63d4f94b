name: Indonesian
sourceSide: either
terms:
  wheat: gandum, terigu
  spelt: spelt
  barley: jelai, barli, barley
  rye: gandum hitam, rye
  gluten: gluten
  oats: oat, oats, haver, havermut
  malt: malt, malta
  semolina: semolina, suji
  wheatProduct: bulgur, kuskus, seitan
  bread: roti, tepung {panir|roti}, panir, kulit {pangsit|lumpia}
  pasta: mi, mie, mee, pasta gandum, makaroni, spageti, bakmi, misoa
  bakery: biskuit, biskut, wafer, kukis, kraker, bolu
  beer: bir
  flour: tepung
  cereal: sereal, serealia, bijirin
  soySauce: kecap{| manis| asin}, kicap, saus kedelai
  starch: pati, kanji
  glucoseSyrup: sirup glukosa, sirop glukosa
  dextrin: dekstrin
  yeastExtract: ekstrak {ragi|khamir|yis}
lookalikes: gandum kuda, glutamat, kecap ikan
staples: beras, ketan, jagung, maizena, tapioka, singkong, sagu, sorgum, ubi kayu, bihun, soun
sources: kentang, kedelai, kacang, kelapa, ubi, aren, garut, almon, pisang, telur, susu, gula, bawang, ikan, konjak
refined: dekstrosa, maltodekstrin, glukosa
allergens: susu, laktosa, telur, kedelai, soya, kacang, kacang tanah, wijen, ikan, udang, krustasea, seledri, sulfit, moluska
joiners: dan, atau, serta
linkers: dari, daripada
qualifiers: termodifikasi, modifikasi, organik, utuh, yang, juga
cues:
  heading: komposisi, bahan-bahan, bahan, ramuan
  contains: mengandung, mengandungi, alergen
  mayContain:
    before: '{dapat|mungkin|bisa} mengandung{|i}, peralatan, fasilitas, pabrik yang, jejak'
  freeFrom:
    before: bebas, tanpa, tidak mengandung{|i}
  negation: tidak, bukan
  serving: sajikan, saran penyajian, cara {penyajian|memasak}
  nutrition: informasi nilai gizi, energi total, karbohidrat, takaran saji, lemak jenuh, akg
dishes: martabak, gorengan, bakwan, bakso, pempek, siomay, batagor, lumpia, nasi goreng, sate
foods: >-
  gula, garam, air, minyak, asam, alami, antioksidan, antikempal, askorbat, ayam, bakteri, benzoat, biji, buah, bubuk, bumbu, cabai, cabe, cair, cokelat, coklat, cuka, daging,
  daun, dinatrium, ekstrak, fosfat, fruktosa, gelatin, gom, goreng, guanilat, hijau, inosinat, jahe, jeruk, kakao, kalium, kalsium, karagenan, karamel, karbonat, keasaman, keju,
  kental, kering, ketumbar, konsentrat, kopi, krim, krimer, kunyit, lada, lemak, lesitin, madu, mangga, manis, mentega, merah, mineral, mononatrium, nabati, nanas, natrium,
  padatan, pemanis, penstabil, pengatur, pengawet, pengembang, pengemulsi, pengental, penguat, perisa, pewarna, premiks, protein, putih, ragi, rasa, rempah, santan, sapi, sari,
  sawit, sayur*, segar, serai, serbuk, sintetik, sirup, sitrat, skim, sorbat, stroberi, teh, tokoferol, tomat, vanil*, vitamin, wortel
fillers: dengan, identik, buatan, dalam
prose: simpan, tempat, sejuk, hindar*, sinar, matahari, baik, digunakan, sebelum, setelah, dibuka, diproduksi, oleh, berat, bersih, kemasan, kode, produk*, lihat, di, untuk, ini, indonesia
